import {chromium, expect, type Page, test} from '@playwright/test';
import path from 'node:path';
import {launchOptions, projectRoot} from '../browser/baseConfig';
import {answerDatePicker, openApp} from '../browser/openApp';

/** Runs `runSteps` in a Chromium whose microphone plays a real validation clip. */
async function runWithMicrophone(fileName: string, runSteps: (page: Page) => Promise<void>) {
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${path.join(projectRoot, 'test/fixtures/cry', fileName)}`,
    ],
  });
  try {
    await runSteps(await browser.newPage());
  } finally {
    await browser.close();
  }
}

test('check 2: a new user finishes onboarding and gets a reason for a real cry', async () => {
  await runWithMicrophone('infant-cry.wav', async page => {
    await openApp(page, {isFreshInstall: true});
    await page.getByRole('button', {name: 'Get started'}).click();
    await page.getByRole('button', {name: 'Birth date'}).click();
    await answerDatePicker(page, '2026-11-02');
    await page.getByRole('button', {name: 'Continue'}).click();
    await page.getByRole('button', {name: 'I understand'}).click();
    await page.getByRole('button', {name: 'No thanks'}).click();

    await page.getByRole('button', {name: 'Tap to listen'}).click();

    await expect(page.getByRole('heading', {name: /^Possibly /})).toBeVisible();
    await expect(page.getByText('Add a calming sound')).toBeVisible();
  });
});

test('check 3: real speech is not a cry', async () => {
  await runWithMicrophone('adult-speech.wav', async page => {
    await openApp(page);

    await page.getByRole('button', {name: 'Tap to listen'}).click();

    await expect(page.getByText("We didn't hear crying — try closer to baby")).toBeVisible();
  });
});
