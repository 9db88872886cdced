import {test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp} from '../browser/openApp';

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
