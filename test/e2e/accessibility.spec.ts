import {test} from '@playwright/test';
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
