import {type Page, test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, sampleEntries, setControl} from '../browser/openApp';

async function openArticles(page: Page, subscription: string) {
  await openApp(page, {entries: sampleEntries, controls: {subscription}});
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Articles/}).click();
  await page.getByRole('radio', {name: 'Colic'}).waitFor();
}

test('articles of a free user', async ({page}) => {
  await openArticles(page, 'none');
  await captureScreenshot(page, 'articles-list');

  await page.getByText('Looking after yourself too').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'articles-list-end');

  await page.getByRole('radio', {name: 'Sleep'}).click();
  await captureScreenshot(page, 'articles-list-filtered');

  await page.getByRole('button', {name: 'Wake windows, made simple'}).click();
  await captureScreenshot(page, 'articles-reader');

  await page.getByRole('heading', {name: 'Sources'}).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'articles-reader-end');
});

test('a premium article that expires', async ({page}) => {
  await openArticles(page, 'yearly');
  await page.getByRole('button', {name: 'Three ways to bring up wind'}).click();
  await captureScreenshot(page, 'articles-reader-premium');

  await setControl(page, 'subscription', 'expired');
  await page.getByRole('button', {name: 'Unlock with Premium'}).waitFor();
  await captureScreenshot(page, 'articles-reader-locked');
});
