import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getSnapshotAt, loadDiaries} from './loadDiaries';

const directory = mkdtempSync(path.join(tmpdir(), 'hushlet-diary-'));

function loadRows(rows: string[]) {
  writeFileSync(path.join(directory, 'baby.csv'), ['type,start,end', ...rows].join('\n'));
  return loadDiaries(directory)[0];
}

afterAll(() => rmSync(directory, {recursive: true}));

test('hides simultaneous and later entries from a snapshot', () => {
  const diary = loadRows([
    'diaper,2024-01-31T09:00:00,',
    'feed,2024-02-01T10:00:00,',
    'sleep,2024-03-01T11:00:00,2024-03-01T12:00:00',
  ]);

  const {entriesByMonth} = getSnapshotAt(diary, Date.parse('2024-02-01T10:00Z'));

  expect(Object.values(entriesByMonth).flat()).toMatchObject([{type: 'diaper'}]);
});

test('drops a feed that starts within 30 minutes of the end of another', () => {
  const diary = loadRows([
    'feed,2024-02-01T10:00:00,2024-02-01T10:20:00',
    'feed,2024-02-01T10:49:00,',
  ]);

  expect(diary.events.feed).toHaveLength(1);
});

test('names the row and the column of an invalid value', () => {
  expect(() => loadRows(['feed,2024-02-01T10:00:00,', 'feed,yesterday,'])).toThrow(
    'invalid start in data row 2',
  );
});
