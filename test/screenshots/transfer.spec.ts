import {type Page, test} from '@playwright/test';
import {captureScreenshot, saveScreenshot} from '../browser/captureScreenshot';
import {openApp, sampleEntries} from '../browser/openApp';
import {chooseFile, openTransferScreen} from '../browser/transferActions';
import {buildHuckleberryCsv} from '../buildHuckleberryCsv';
import {buildBaby} from '../factories';
import {readFixture} from '../transferFixtures';

const huckleberryCsv = [
  buildHuckleberryCsv(sampleEntries.filter(({type}) => type !== 'temperature')),
  'Bath,2027-01-12 18:30,2027-01-12 18:41,00:11',
  'Tummy time,2027-01-13 08:10,2027-01-13 08:16,00:06',
  'Sleep,2027-01-14 14:05',
].join('\n');

/** Makes every batch appear slow, and drops the zero-delay timeout that would resume the task. */
async function suspendAtFirstProgress(page: Page) {
  await page.evaluate(() => {
    const originalSetTimeout = window.setTimeout;
    let nowMs = Date.now();
    Date.now = () => (nowMs += 100);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 ? 0 : originalSetTimeout(callback, delayMs),
    });
  });
}

test('import and backup', async ({page}) => {
  const lastBackup = {createdAt: '2027-01-03T18:00:00.000Z', entryCount: 286};
  await openApp(page, {state: {settings: {lastBackup}}, entries: sampleEntries});
  await openTransferScreen(page);
  await captureScreenshot(page, 'transfer-1-menu');

  await page.getByRole('button', {name: 'Save a backup'}).click();
  await page.getByText('Backup created').waitFor();
  await captureScreenshot(page, 'transfer-1-saved');
});

test.describe('import', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page);
    await openTransferScreen(page);
    await page.getByRole('button', {name: 'Import a file'}).click();
  });

  test('preview', async ({page}) => {
    await captureScreenshot(page, 'transfer-2-import');

    await chooseFile(page, huckleberryCsv);
    await page.getByText('3 rows skipped').waitFor();
    await captureScreenshot(page, 'transfer-4-preview');

    await page.getByRole('button', {name: "Something Hushlet doesn't track"}).click();
    await page.getByText('Sleep with no end time').scrollIntoViewIfNeeded();
    await captureScreenshot(page, 'transfer-4-skipped-rows');

    await page.getByRole('button', {name: /^Add \d+ entries/}).click();
    await page.getByRole('button', {name: 'Import a file'}).click();
    await page.getByText(/^Added/).waitFor({state: 'hidden'});
    await chooseFile(page, huckleberryCsv);
    await page.getByText('Nothing new to add').waitFor();
    await captureScreenshot(page, 'transfer-5-nothing-new');
  });

  test('questions', async ({page}) => {
    await chooseFile(page, 'Baby,Time,Status,Note\nMila,4/12/26 16:10,Wet\nTheo,4/12/26 16:20,Dry');
    await page.getByText('Which date is this?').waitFor();
    await captureScreenshot(page, 'transfer-3-date-order');

    await page.getByRole('button', {name: '4 December 2026'}).click();
    await page.getByText('Whose entries do you want?').waitFor();
    await captureScreenshot(page, 'transfer-3-which-baby');
  });

  test('progress', async ({page}) => {
    await suspendAtFirstProgress(page);
    await chooseFile(page, huckleberryCsv);
    await page.getByRole('progressbar', {name: 'Reading the file'}).waitFor();
    // axe needs the zero-delay timeouts that are suspended here.
    await saveScreenshot(page, 'transfer-3-progress');
  });

  test('unknown format', async ({page}) => {
    await chooseFile(page, 'Begin time,End time');
    await page.getByText("We don't recognise that file").waitFor();
    await captureScreenshot(page, 'transfer-5-unknown-format');
  });
});

test('restore', async ({page}) => {
  const archive = readFixture('backup/version-1.zip').bytes;
  await openApp(page, {state: {babies: [buildBaby({id: 'new-phone'})]}});
  await openTransferScreen(page);
  await page.getByRole('button', {name: 'Restore a backup'}).click();
  await captureScreenshot(page, 'transfer-6-restore');

  await chooseFile(page, archive.slice(0, 2000));
  await page.getByText('That file is damaged').waitFor();
  await captureScreenshot(page, 'transfer-7-restore-damaged');

  await chooseFile(page, archive);
  await page.getByText('In this backup').waitFor();
  await captureScreenshot(page, 'transfer-7-restore-preview');
});
