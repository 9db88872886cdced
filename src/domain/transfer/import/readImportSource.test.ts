import {zipSync} from 'fflate';
import {
  buildCsvFile,
  previewFiles,
  previewLines,
  readFixture,
} from '../../../../test/transferFixtures';
import {readImportSource} from './readImportSource';

const HEADER = 'Baby,Time,Amount (ml),Note';
const ROW = 'Mila,"3/14/17, 19:05",92.5,';
const csvBytes = buildCsvFile(HEADER, ROW).bytes;

test.each([
  ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
  ['CR line ends', `${HEADER}\r${ROW}\r`],
  ['mixed line ends', `${HEADER}\r\n${ROW}\n`],
  ['title rows', `My baby's "times\n\nExported,today\n${HEADER}\n${ROW}`],
  ['empty rows', `${HEADER}\n  \n${ROW}\n,,,\n\n`],
  ['semicolons and a decimal comma', 'sep=;\nBaby;Time;Amount (ml);Note\nMila;14.3.17 19:05;92,5;'],
  ['tabs', 'Baby\tTime\tAmount (ml)\tNote\nMila\t3/14/17, 19:05\t92.5'],
  ['a space after each comma', 'Baby, Time, Amount (ml), Note\nMila,"3/14/17, 19:05", 92.5, '],
  ['reordered upper-case titles', 'NOTE,AMOUNT (ML) ,TIME,BABY\n,92.5,3/14/17 19:05,Mila'],
  ['an unknown column', `${HEADER},Carer\n${ROW},Sam`],
])('reads a file with %s', async (_variant, text) => {
  expect(await previewLines(text)).toMatchObject({entries: [{amountMl: 92.5}], skippedRows: []});
});

test.each([
  ['an unclosed quote', `${ROW}"Never closed`],
  ['a surplus cell', `${ROW}One,two`],
])('skips only the row with %s', async (_fault, line) => {
  const preview = await previewLines(HEADER, ROW, line, ROW, ROW);

  expect(preview).toMatchObject({
    entryCounts: {feed: 3},
    skippedRows: [{rowNumber: 3, reason: 'malformedRow'}],
  });
});

test('keeps multi-line notes whole in a file of many chunks', async () => {
  const notes = Array.from({length: 2000}, (_, index) => `Line ${index}\nand\nanother`);

  const {entries} = await previewLines(HEADER, ...notes.map(note => `${ROW}"${note}"`));

  expect(entries.map(entry => entry.note)).toEqual(notes);
});

test('reads the CSV files of a ZIP archive and names those it does not recognize', async () => {
  const bytes = zipSync({'formula.csv': csvBytes, 'other.csv': buildCsvFile('a,b').bytes});

  const preview = await previewFiles([{name: 'csv.zip', bytes}]);

  expect(preview).toMatchObject({entryCounts: {feed: 1}, unrecognizedFileNames: ['other.csv']});
});

test.each([
  ['a file without content', 'emptyFile', new Uint8Array()],
  ['a header without rows', 'emptyFile', buildCsvFile(HEADER).bytes],
  [
    "another app's export",
    'unknownFormat',
    buildCsvFile('id,temperature,time,notes', '1,37,,').bytes,
  ],
  ['a picture', 'unknownFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a backup', 'isBackup', readFixture('backup/version-1.zip').bytes],
  ['a truncated archive', 'corruptArchive', zipSync({'a.csv': csvBytes}).slice(0, 60)],
  ['a file over 20 MB', 'tooLarge', new Uint8Array(20_000_001)],
  [
    'an archive that expands to over 20 MB',
    'tooLarge',
    zipSync({'a.csv': new Uint8Array(20_000_001)}, {level: 1}),
  ],
])('refuses %s as %s', async (_file, code, bytes) => {
  await expect(readImportSource([{name: '', bytes}])).rejects.toMatchObject({code});
});
