import {expect, type Page, test} from '@playwright/test';
import sounds from '../../src/assets/content/sounds.json';
import {openApp, setControl} from '../browser/openApp';

/** Returns the volume of each audio element that has decoded and played some of its file. */
function getPlayingVolumes(page: Page) {
  return page
    .locator('audio')
    .evaluateAll((elements: HTMLAudioElement[]) =>
      Object.fromEntries(
        elements
          .filter(element => !element.paused && element.currentTime > 0)
          .map(element => [element.id, element.volume]),
      ),
    );
}

async function playRainAndSea(page: Page) {
  await openApp(page);
  await page.getByRole('tab', {name: 'Sounds'}).click();
  await page.getByRole('checkbox', {name: 'Rain'}).click();
  await page.getByRole('checkbox', {name: 'Sea'}).click();
  await expect.poll(() => getPlayingVolumes(page)).toEqual({rain: 0.4, sea: 0.4});
}

test('plays each of the 36 files', async ({page}) => {
  await openApp(page, {controls: {subscription: 'yearly'}});
  await page.getByRole('tab', {name: 'Sounds'}).click();

  for (const {id, title} of sounds) {
    const tile = page.getByRole('checkbox', {name: title, exact: true});
    await tile.click();
    await expect.poll(() => getPlayingVolumes(page)).toEqual({[id]: 0.4});
    await tile.click();
  }
});

test('sets a volume with the slider', async ({page}) => {
  await playRainAndSea(page);
  await page.getByRole('button', {name: 'Open mixer'}).click();

  await page.getByRole('slider', {name: 'Rain volume'}).click();

  await expect.poll(() => getPlayingVolumes(page)).toEqual({rain: 0.5, sea: 0.4});
});

test('fades out and stops at the end of the timer', async ({page}) => {
  await playRainAndSea(page);
  await page.getByRole('button', {name: 'Open mixer'}).click();
  const timerOption = page.getByRole('radio', {name: '15 min'});
  // The sheet's animation needs a running clock.
  await timerOption.hover();
  await page.clock.setFixedTime('2027-01-14T15:00:00Z');
  await timerOption.click();

  await page.clock.setFixedTime('2027-01-14T15:14:55Z');
  await expect.poll(() => getPlayingVolumes(page)).toEqual({rain: 0.1, sea: 0.1});

  await page.clock.setFixedTime('2027-01-14T15:15:00Z');
  await expect(page.locator('audio')).toHaveCount(0);
});

test('pauses for a call and resumes after it', async ({page}) => {
  await playRainAndSea(page);

  await setControl(page, 'phoneCall', 'active');
  await expect(page.getByText('2 sounds · Paused')).toBeVisible();

  await setControl(page, 'phoneCall', 'none');
  await expect.poll(() => getPlayingVolumes(page)).toEqual({rain: 0.4, sea: 0.4});
});
