import {expect, test} from '@playwright/test';
import {openApp} from '../browser/openApp';

test.use({viewport: {width: 1180, height: 820}});

test.beforeEach(async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Articles/}).click();
  await page.getByRole('button', {name: 'Wake windows, made simple'}).click();
});

test('a tablet logs a diaper beside the open article', async ({page}) => {
  await page.getByRole('button', {name: 'Log a diaper'}).click();
  await page.getByRole('button', {name: 'Wet'}).click();

  await expect(page.getByRole('button', {name: /Diaper.*Wet/})).toBeInViewport();
  await expect(page.getByRole('heading', {name: 'Wake windows, made simple'})).toBeInViewport();
});

test('a tablet hides and shows the diary', async ({page}) => {
  await page.getByRole('button', {name: 'Hide the diary'}).click();
  await expect(page.getByText('Nothing logged today')).toBeHidden();

  await page.getByRole('button', {name: 'Show the diary'}).click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
});
