import {expect, type Page, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {openApp, sampleEntries} from '../browser/openApp';
import {chooseFile, openTransferScreen} from '../browser/transferActions';
import {HUCKLEBERRY_HEADER} from '../buildHuckleberryCsv';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: buttonName}).click();
  return readFile(await (await download).path());
}

test('an imported feed survives a restart and is exported', async ({page}) => {
  await openApp(page);
  await openTransferScreen(page);
  await page.getByRole('button', {name: 'Import a file'}).click();
  await chooseFile(page, `${HUCKLEBERRY_HEADER}\nFeed,2027-01-14 09:05,,,,Bottle,4oz,=good 🍼`);
  await page.getByRole('button', {name: 'Add 1 entry'}).click();
  await page.getByText('Added 1 entry').waitFor();

  await page.reload();
  await openTransferScreen(page);

  expect(String(await downloadFile(page, 'Export the diary'))).toContain(
    `feed,2027-01-14T09:05:00.000+00:00,,method: bottle; amount: 4 oz,"'=good 🍼"`,
  );
});

test('a backup moves the diary to a new phone', async ({page, browser}) => {
  await openApp(page, {entries: sampleEntries});
  await openTransferScreen(page);
  const expectedCsv = String(await downloadFile(page, 'Export the diary'));
  const archive = await downloadFile(page, 'Save a backup');

  const newPhone = await browser.newPage();
  await openApp(newPhone, {isFreshInstall: true});
  await newPhone.getByRole('button', {name: 'I have a backup'}).click();
  await chooseFile(newPhone, archive);
  await newPhone.getByRole('button', {name: 'Restore', exact: true}).click();
  await newPhone.getByRole('button', {name: 'No thanks'}).click();
  await openTransferScreen(newPhone);

  expect(String(await downloadFile(newPhone, 'Export the diary'))).toBe(expectedCsv);
  await newPhone.close();
});
