import {type Page, test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, type OpenOptions, setControl} from '../browser/openApp';
import {buildMix} from '../factories';

const mixes = [
  buildMix(),
  buildMix({
    id: 'mix-2',
    name: 'Rainy nap',
    layers: [
      {soundId: 'rain', volume: 0.7},
      {soundId: 'white-noise', volume: 0.4},
      {soundId: 'heartbeat', volume: 0.55},
      {soundId: 'twinkle-twinkle', volume: 0.25},
    ],
  }),
  buildMix({
    id: 'mix-3',
    name: "The long drive to Grandma's on Sundays",
    layers: [{soundId: 'womb', volume: 0.5}],
  }),
];

async function openSounds(page: Page, options?: OpenOptions) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'Sounds'}).click();
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

test('sound catalogue', async ({page}) => {
  await openSounds(page);
  await captureScreenshot(page, 'sounds-catalogue-free');

  await clickButton(page, 'My mixes');
  await captureScreenshot(page, 'sounds-mixes-empty');
});

test('lullabies with Premium', async ({page}) => {
  await openSounds(page, {controls: {subscription: 'yearly'}});
  await page.getByRole('radio', {name: 'Lullaby'}).click();
  await page.getByRole('checkbox', {name: 'The Swan'}).click();
  await clickButton(page, 'Pause sounds');
  await captureScreenshot(page, 'sounds-catalogue-lullabies-paused');
});

test('full mixer', async ({page}) => {
  await openSounds(page, {state: {mixes}});
  await clickButton(page, 'My mixes');
  await clickButton(page, 'Play Rainy nap');
  await captureScreenshot(page, 'sounds-mixes-playing');

  await clickButton(page, 'Close');
  await clickButton(page, 'Open mixer');
  await page.getByRole('dialog').getByRole('radio', {name: '30 min'}).click();
  await captureScreenshot(page, 'sounds-mixer');

  await clickButton(page, 'Close');
  await captureScreenshot(page, 'sounds-catalogue-playing');

  await page.getByRole('tab', {name: 'Sleep'}).click();
  await captureScreenshot(page, 'sounds-mini-player-on-sleep');

  await page.getByRole('tab', {name: 'Sounds'}).click();
  await page.getByRole('checkbox', {name: 'Sea'}).click();
  await page.getByText('You can mix up to 4 sounds').waitFor();
  await captureScreenshot(page, 'sounds-layer-limit');
});

test('load error and empty mixer', async ({page}) => {
  await openSounds(page);
  await page.getByRole('checkbox', {name: 'Rain'}).click();
  await clickButton(page, 'Open mixer');
  await page.getByRole('dialog').getByRole('button', {name: 'Remove Rain'}).click();
  await captureScreenshot(page, 'sounds-mixer-empty');

  await clickButton(page, 'Close');
  await page.getByRole('checkbox', {name: 'Rain'}).click();
  await setControl(page, 'soundLoading', 'fail');
  await page.getByRole('checkbox', {name: 'Sea'}).click();
  await page.getByText("We couldn't play Sea").waitFor();
  await captureScreenshot(page, 'sounds-load-error');
});

test('saving, renaming and deleting a mix', async ({page}) => {
  await openSounds(page, {state: {mixes}});
  await page.getByRole('checkbox', {name: 'Rain'}).click();
  await clickButton(page, 'My mixes');
  await page.getByRole('textbox').fill('Bedtime');
  await page.getByRole('textbox').press('Enter');
  await captureScreenshot(page, 'sounds-mixes-name-error');

  await page.getByRole('textbox').fill('Light rain');
  await captureScreenshot(page, 'sounds-mixes-save');

  await clickButton(page, 'Rename Bedtime, Sea, Pink noise');
  await captureScreenshot(page, 'sounds-mixes-rename');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Delete Bedtime');
  await captureScreenshot(page, 'sounds-mixes-delete');
});
