import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {readStoredData} from '../../src/redux/persistence/readStoredData';
import {buildHuckleberryCsv} from '../buildHuckleberryCsv';
import {readStoredEntries} from '../diaryScreen';
import {
  buildBaby,
  buildDiaperEntry,
  buildFeedEntry,
  buildSleepEntry,
  toInstant,
} from '../factories';
import type {FakeServices} from '../fakes/createFakeServices';
import {pressControl, renderApp, type RenderOptions} from '../renderApp';
import {readFixture} from '../transferFixtures';

const huckleberryCsv = readFixture('import/huckleberry/export.csv').bytes;
const backupArchive = readFixture('backup/version-1.zip').bytes;

async function openTransferScreen(options?: RenderOptions) {
  const {services} = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl(/^Import and backup/);
  return services;
}

async function chooseImportFile(services: FakeServices, content: string | Uint8Array | null) {
  services.filePicker.content = content;
  await pressControl(/^Import a file/);
  await pressControl('Choose a file');
}

async function chooseBackup(services: FakeServices, content: Uint8Array) {
  services.filePicker.content = content;
  await pressControl('Choose a backup');
}

function parseSharedCsv(services: FakeServices) {
  const [{content}] = services.sharing.sharedFiles;
  return Papa.parse(String(content), {header: true, skipEmptyLines: true}).data;
}

describe('export', () => {
  test('check 8: offers a CSV with 3 rows in the share sheet', async () => {
    const services = await openTransferScreen({
      entries: [
        buildSleepEntry({startAt: '2027-01-14T08:00', endAt: '2027-01-14T09:00'}),
        buildFeedEntry({startAt: '2027-01-14T09:10', note: 'Fussy, then "calm"'}),
        buildDiaperEntry({startAt: '2027-01-14T09:30'}),
      ],
    });

    await pressControl(/^Export the diary/);

    expect(services.sharing.sharedFiles).toMatchObject([{mimeType: 'text/csv'}]);
    expect(parseSharedCsv(services)).toMatchObject([
      {type: 'sleep'},
      {type: 'feed', details: 'method: bottle; amount: 90 ml', note: 'Fussy, then "calm"'},
      {type: 'diaper', details: 'kind: wet'},
    ]);
  });

  test("leaves out a twin's entries", async () => {
    const services = await openTransferScreen({
      state: {babies: [buildBaby(), buildBaby({id: 'twin', name: 'Theo'})]},
      entries: [buildFeedEntry(), buildDiaperEntry({babyId: 'twin'})],
    });

    await pressControl(/^Export the diary/);

    expect(parseSharedCsv(services)).toMatchObject([{type: 'feed'}]);
  });

  test('says that an empty diary has nothing to export', async () => {
    await openTransferScreen();

    await pressControl(/^Export the diary/);

    expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('shows a preview and saves nothing until it is confirmed', async () => {
    const services = await openTransferScreen();

    await chooseImportFile(services, huckleberryCsv);

    expect(screen.getByText('17 entries for Mila')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  test("warns of entries from before the baby's birth", async () => {
    const csv = buildHuckleberryCsv([buildFeedEntry({startAt: '2026-11-01T10:00'})]);

    await chooseImportFile(await openTransferScreen(), csv);

    expect(screen.getByText('Some entries are from before Mila was born')).toBeOnTheScreen();
  });

  test('lists each skipped row under its reason', async () => {
    await chooseImportFile(await openTransferScreen(), huckleberryCsv);

    await pressControl(/^Something Hushlet doesn't track/);

    expect(screen.getByText('Row 4 · Bath')).toBeOnTheScreen();
    expect(screen.getByText('Row 16 · Tummy time')).toBeOnTheScreen();
  });

  test('finds nothing new in a file that was already imported', async () => {
    const services = await openTransferScreen();
    await chooseImportFile(services, huckleberryCsv);
    await pressControl('Add 17 entries');

    await chooseImportFile(services, huckleberryCsv);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  });

  test('saves an ambiguous date as the user answers', async () => {
    const services = await openTransferScreen();
    await chooseImportFile(services, 'Baby,Time,Status,Note\nMila,4/3/17 4:10 pm,Wet');

    await pressControl(/^3 April 2017/);
    await pressControl('Add 1 entry');

    expect(await readStoredEntries(services)).toMatchObject([
      {startAt: toInstant('2017-04-03T16:10')},
    ]);
  });

  test('names the supported formats for an unknown file', async () => {
    await chooseImportFile(await openTransferScreen(), 'Begin time,End time\n1,2');

    expect(screen.getByText(/from Huckleberry, Baby Tracker and Hushlet/)).toBeOnTheScreen();
  });

  test('stays on the introduction when the picker is cancelled', async () => {
    await chooseImportFile(await openTransferScreen(), null);

    expect(screen.getByText('Bring your history with you')).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the preview', async () => {
    const services = await openTransferScreen();
    await chooseImportFile(services, huckleberryCsv);
    services.storage.isWriteFailing = true;

    await pressControl('Add 17 entries');

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add 17 entries'})).toBeEnabled();
  });
});

describe('backup', () => {
  test('shows the date and size of the last backup', async () => {
    await openTransferScreen({entries: [buildFeedEntry(), buildDiaperEntry()]});

    await pressControl('Save a backup');

    expect(screen.getByText('Today, 2 entries')).toBeOnTheScreen();
  });

  test('a restore from onboarding still asks the tracking question', async () => {
    const {services} = await renderApp({isFreshInstall: true});
    await pressControl('I have a backup');
    await chooseBackup(services, backupArchive);

    await pressControl('Restore');

    expect(screen.getByRole('button', {name: 'No thanks'})).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toHaveLength(9);
  });

  test('keeps two profiles when the user says that they are different babies', async () => {
    const services = await openTransferScreen({state: {babies: [buildBaby({id: 'new-phone'})]}});
    await pressControl(/^Restore a backup/);
    await chooseBackup(services, backupArchive);

    await pressControl(/^Same baby as Mila/, 'switch');
    await pressControl('Restore');

    expect((await readStoredData(services.storage)).state?.babies).toHaveLength(2);
  });

  test('refuses a truncated backup and changes nothing', async () => {
    const services = await openTransferScreen();
    await pressControl(/^Restore a backup/);
    const storedValues = new Map(services.storage.values);

    await chooseBackup(services, backupArchive.slice(0, 2000));

    expect(screen.getByText('That file is damaged')).toBeOnTheScreen();
    expect(services.storage.values).toEqual(storedValues);
  });
});
