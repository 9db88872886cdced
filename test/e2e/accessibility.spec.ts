import {expect, test} from '@playwright/test';
import {expectAccessiblePage} from '../browser/accessibility';
import {openApp, sampleEntries} from '../browser/openApp';

test('the five tabs have no serious axe finding and no small target', async ({page}) => {
  test.slow();
  await openApp(page, {entries: sampleEntries});

  for (const name of ['Cry', 'Diary', 'Sleep', 'Sounds', 'More']) {
    await page.getByRole('tab', {name}).click();
    await page.getByRole('heading', {name, exact: true}).waitFor();
    await expectAccessiblePage(page);
  }
});

test('a form scrolls to an error that is off screen', async ({page}) => {
  await page.setViewportSize({width: 360, height: 400});
  await openApp(page, {isFreshInstall: true});
  await page.getByRole('button', {name: 'Get started'}).click();

  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByText('Choose the birth date')).toBeInViewport();
});
