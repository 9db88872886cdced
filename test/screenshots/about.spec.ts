import {test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp} from '../browser/openApp';

const DOCUMENT_TITLES = {
  'cry-check': 'How the cry check works',
  sources: 'Where our guidance comes from',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  credits: 'Data credits',
};

test('About and its pages', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^About/}).click();
  await captureScreenshot(page, 'about-menu');

  for (const [name, title] of Object.entries(DOCUMENT_TITLES)) {
    await page.getByRole('button', {name: title}).click();
    await captureScreenshot(page, `about-${name}`);
    await page.getByRole('button', {name: 'Back', exact: true}).click();
  }

  await page.getByRole('button', {name: 'Open-source licences'}).click();
  await captureScreenshot(page, 'about-licenses');

  await page.getByRole('button', {name: /^Figtree/}).click();
  await captureScreenshot(page, 'about-licenses-notice');
});
