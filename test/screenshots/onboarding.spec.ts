import {test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {answerDatePicker, openApp} from '../browser/openApp';

test('onboarding steps', async ({page}) => {
  await openApp(page, {isFreshInstall: true});
  await page.getByRole('button', {name: 'Get started'}).waitFor();
  await captureScreenshot(page, 'onboarding-1-welcome');

  await page.getByRole('button', {name: 'Get started'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreenshot(page, 'onboarding-2-details-error');

  await page.getByRole('textbox', {name: 'Name'}).fill('Mila');
  await page.getByRole('button', {name: 'Birth date'}).click();
  await captureScreenshot(page, 'onboarding-2-date-picker');
  await answerDatePicker(page, '2026-11-02');
  await page.getByRole('switch', {name: 'Born early'}).click();
  await page.getByRole('button', {name: 'Due date'}).click();
  await answerDatePicker(page, '2026-11-26');
  await page.getByRole('radio', {name: 'Girl'}).click();
  await captureScreenshot(page, 'onboarding-2-details');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'I understand'}).waitFor();
  await captureScreenshot(page, 'onboarding-3-disclaimer');

  await page.getByRole('button', {name: 'I understand'}).click();
  await page.getByRole('button', {name: 'No thanks'}).waitFor();
  await captureScreenshot(page, 'onboarding-4-tracking-android');
});

test('tracking step on iOS', async ({page}) => {
  await openApp(page, {
    state: {settings: {trackingConsent: 'unasked'}},
    controls: {trackingPrompt: 'iOS granted'},
  });
  await page.getByRole('button', {name: 'Get started'}).click();
  await page.getByText('You choose on the next screen.').waitFor();
  await captureScreenshot(page, 'onboarding-4-tracking-ios');
});
