import {test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, sampleEntries} from '../browser/openApp';
import {buildSleepEntry} from '../factories';

test('tabs above the mini player', async ({page}) => {
  await openApp(page, {
    entries: [...sampleEntries, buildSleepEntry({startAt: '2027-01-14T14:10'})],
  });
  await page.getByRole('tab', {name: 'Sounds'}).click();
  await page.getByRole('checkbox', {name: 'Rain'}).click();

  for (const name of ['Cry', 'Diary', 'Sleep']) {
    await page.getByRole('tab', {name}).click();
    await captureScreenshot(page, `app-mini-player-${name.toLowerCase()}`);
  }
});

test('unreadable storage', async ({page}) => {
  await openApp(page, {controls: {storageFault: 'read fails'}});
  await page.getByText("We couldn't open your diary").waitFor();
  await captureScreenshot(page, 'app-storage-unreadable');
});

test('failed background write', async ({page}) => {
  await openApp(page, {controls: {storageFault: 'write fails'}});
  await page.getByText("Hushlet can't save right now").waitFor();
  await captureScreenshot(page, 'app-write-error');
});
