import {buildFeedEntry} from '../../../../test/factories';
import {buildCsvFile, previewFiles, readFixtureDirectory} from '../../../../test/transferFixtures';

const HEADER = 'Baby,Time,Amount (ml),Note';
const ROW = 'Mila,3/14/17 19:05,90';
const bottleFile = buildCsvFile(HEADER, ROW);

test.each(['huckleberry', 'baby-tracker-month-first'])(
  'a second import of %s adds nothing',
  async name => {
    const files = readFixtureDirectory(`import/${name}`);
    const {entries: existingEntries} = await previewFiles(files);

    const {entries} = await previewFiles(files, {existingEntries});

    expect(entries).toEqual([]);
  },
);

test('recognizes an imported entry that was edited since', async () => {
  const [{id}] = (await previewFiles([bottleFile])).entries;
  const editedEntry = buildFeedEntry({id, startAt: '2017-03-14T18:00', amountMl: 120});

  const {skippedRows} = await previewFiles([bottleFile], {existingEntries: [editedEntry]});

  expect(skippedRows).toMatchObject([{reason: 'alreadyInDiary'}]);
});

test('adds a bottle that starts in the same minute as a logged breast feed', async () => {
  const breastFeed = buildFeedEntry({
    startAt: '2017-03-14T19:05',
    method: 'breast',
    amountMl: null,
  });

  const {entries} = await previewFiles([bottleFile], {existingEntries: [breastFeed]});

  expect(entries).toHaveLength(1);
});

test('keeps two equal rows as two entries', async () => {
  const {entries} = await previewFiles([buildCsvFile(HEADER, ROW, ROW)]);

  expect(new Set(entries.map(entry => entry.id)).size).toBe(2);
});

test('gives the same row another id for another baby', async () => {
  const first = await previewFiles([bottleFile], {babyId: 'twin-1'});
  const second = await previewFiles([bottleFile], {babyId: 'twin-2'});

  expect(second.entries[0].id).not.toBe(first.entries[0].id);
});

test('imports only the rows of the chosen baby', async () => {
  const file = buildCsvFile(HEADER, ROW, 'Theo,3/14/17 19:05,60');

  const preview = await previewFiles([file], {answers: {babyName: 'Theo'}});

  expect(preview).toMatchObject({entries: [{amountMl: 60}], skippedRows: [{reason: 'otherBaby'}]});
});

test('names the row and the value that it cannot read, and continues', async () => {
  const preview = await previewFiles([buildCsvFile(HEADER, 'Mila,3/14/17 9:00,#REF!', ROW)]);

  expect(preview).toMatchObject({
    entries: [{amountMl: 90}],
    skippedRows: [{rowNumber: 2, reason: 'unreadableValue', value: '#REF!'}],
  });
});
