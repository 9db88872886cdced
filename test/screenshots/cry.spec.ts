import {type Page, test} from '@playwright/test';
import {captureScreenshot, saveScreenshot} from '../browser/captureScreenshot';
import {openApp, type OpenOptions, sampleEntries} from '../browser/openApp';
import {buildBaby, buildTemperatureEntry} from '../factories';

async function startCheck(page: Page, microphoneSource: string, options: OpenOptions = {}) {
  await openApp(page, {...options, controls: {microphoneSource, ...options.controls}});
  await page.getByRole('button', {name: 'Tap to listen'}).click();
}

test('idle and help', async ({page}) => {
  await openApp(page, {entries: sampleEntries});
  await page.getByRole('button', {name: 'Tap to listen'}).waitFor();
  await captureScreenshot(page, 'cry-idle');

  await page.getByRole('link', {name: 'When to get help'}).click();
  await captureScreenshot(page, 'cry-help');
});

test('analysing', async ({page}) => {
  await startCheck(page, 'synthesized cry');
  await page.getByText('Listening…').waitFor();
  // The paused clock holds each short-lived state on screen.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.clock.runFor(2200);
  await saveScreenshot(page, 'cry-recording');

  while (!(await page.getByText('Analysing…').isVisible())) {
    await page.clock.runFor(20);
  }
  await saveScreenshot(page, 'cry-analysing');
});

test('cancelled', async ({page}) => {
  await startCheck(page, 'synthesized cry', {
    state: {babies: [buildBaby({name: 'Alexandria Wilhelmina-Rose'})]},
  });
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByText('Listening stopped').waitFor();
  await captureScreenshot(page, 'cry-cancelled');
});

test('result with diary evidence', async ({page}) => {
  await startCheck(page, 'synthesized cry', {entries: sampleEntries, now: '2027-01-14T15:05'});
  await page.getByText('Try first').waitFor();
  await captureScreenshot(page, 'cry-result');

  await page.getByRole('radio', {name: 'Sleep'}).click();
  await page.getByRole('button', {name: 'Log as diary note'}).click();
  await page.getByRole('link', {name: 'When to get help'}).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'cry-result-saved');
});

test('result with a fever and no diary evidence', async ({page}) => {
  await startCheck(page, 'synthesized cry', {entries: [buildTemperatureEntry({celsius: 38.2})]});
  await page.getByText('Try first').waitFor();
  await captureScreenshot(page, 'cry-result-fever');

  await page.getByRole('button', {name: 'Log as diary note'}).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'cry-result-no-diary');
});

test('no cry', async ({page}) => {
  await startCheck(page, 'synthesized speech');
  await page.getByRole('button', {name: 'Listen again'}).waitFor();
  await captureScreenshot(page, 'cry-no-cry');
});

test('recorder failure', async ({page}) => {
  await startCheck(page, 'failure');
  await page.getByRole('button', {name: 'Listen again'}).waitFor();
  await captureScreenshot(page, 'cry-failed');
});

test('microphone denied', async ({page}) => {
  await startCheck(page, 'synthesized cry', {controls: {microphonePermission: 'denied'}});
  await page.getByRole('button', {name: 'Open settings'}).waitFor();
  await captureScreenshot(page, 'cry-microphone-denied');
});
