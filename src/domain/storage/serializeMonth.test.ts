import {buildDiaperEntry} from '../../../test/factories';
import {serializeMonth} from './serializeMonth';

const entries = Array.from({length: 120}, () => buildDiaperEntry());
const newEntry = buildDiaperEntry({note: '"],[\n'});

test.each([
  ['no change', entries],
  ['an addition at the end', [...entries, newEntry]],
  ['an addition at the start', [newEntry, ...entries]],
  ['an edit inside a chunk', entries.map((entry, index) => (index === 70 ? newEntry : entry))],
  ['a deletion inside a chunk', entries.filter((_entry, index) => index !== 70)],
  ['a deletion at the end', entries.slice(0, -1)],
  ['the deletion of every entry', []],
])('equals JSON.stringify after %s', (_description, changedEntries) => {
  serializeMonth(entries);

  expect(serializeMonth(changedEntries)).toBe(JSON.stringify(changedEntries));
});
