import {buildCsvFile, readFixture, readFixtureDirectory} from '../../../../test/transferFixtures';
import type {NamedFile} from '../zip';
import {listOpenQuestions} from './questions';
import {readImportSource} from './readImportSource';

const ambiguousFile = readFixture('import/baby-tracker-day-first/Sample_expressed.csv');

function buildDiaperFile(babyName: string, date: string) {
  return buildCsvFile('Baby,Time,Status,Note', `${babyName},${date} 9:00,Wet`);
}

async function listQuestions(files: NamedFile[]) {
  return listOpenQuestions(await readImportSource(files), {});
}

test('asks for the date order when no date proves it', async () => {
  expect(await listQuestions([ambiguousFile])).toMatchObject([{kind: 'dateOrder'}]);
});

test('takes the date order from the other files', async () => {
  expect(await listQuestions(readFixtureDirectory('import/baby-tracker-day-first'))).toEqual([]);
});

test('asks for the date order when the other files disagree', async () => {
  const files = [
    ambiguousFile,
    buildDiaperFile('Sample', '3/14/17'),
    buildDiaperFile('Sample', '14/3/17'),
  ];

  expect(await listQuestions(files)).toMatchObject([{kind: 'dateOrder'}]);
});

test('asks which baby to import when the files name two', async () => {
  const files = [buildDiaperFile('Mila', '3/14/17'), buildDiaperFile('Theo', '3/14/17')];

  expect(await listQuestions(files)).toEqual([{kind: 'babyName', babyNames: ['Mila', 'Theo']}]);
});

test('takes names that differ in case or Unicode form for one baby', async () => {
  const files = [buildDiaperFile('Zo\u00EB', '3/14/17'), buildDiaperFile('zoe\u0308', '3/14/17')];

  expect(await listQuestions(files)).toEqual([]);
});
