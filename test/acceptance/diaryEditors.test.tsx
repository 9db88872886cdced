import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, openDiary, openNewEditor, pickTime, readStoredEntries} from '../diaryScreen';
import {
  buildCryEntry,
  buildDiaperEntry,
  buildFeedEntry,
  buildMedicineEntry,
  buildSleepEntry,
  toInstant,
} from '../factories';
import {advanceTime, pressControl} from '../renderApp';

const FEVER_TEXT = 'Fever range — consider calling your doctor';

afterEach(() => setTimeZone('UTC'));

test('check 4: blocks a sleep that ends before its start', async () => {
  const services = await openDiary();
  await openNewEditor('Sleep');
  await pickTime(services, 'Start', '2027-01-14T10:00');
  await pickTime(services, 'End', '2027-01-14T09:00');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('End must be after the start, 10:00');
  expect(await readStoredEntries(services)).toEqual([]);
});

test('check 5: shows an edited feed in the timeline and the week', async () => {
  await openDiary({entries: [buildFeedEntry({method: 'breast', side: 'left', amountMl: 90})]});
  await pressControl('10:00, Breast feed, Left side, 90 ml');
  await pressControl('Right', 'radio');
  await fillField('Amount, ml', '120');

  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: '10:00, Breast feed, Right side, 120 ml'}),
  ).toBeOnTheScreen();
  await pressControl('Week', 'radio');
  expect(screen.getByLabelText(/^Feed volume per day.*Thursday 120 ml$/)).toBeOnTheScreen();
});

test('clears the error on the end when a new start fixes it', async () => {
  const services = await openDiary({entries: [buildSleepEntry({endAt: '2027-01-14T11:00'})]});
  await pressControl(/Nap/);
  await pickTime(services, 'End', '2027-01-14T09:00');
  await pressControl('Save');

  await pickTime(services, 'Start', '2027-01-14T08:00');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('at 00:15, saves a sleep from 23:50 to 00:10 as starting yesterday', async () => {
  const services = await openDiary({now: '2027-01-14T00:15'});
  await openNewEditor('Sleep');
  await pickTime(services, 'Start', '2027-01-14T23:50');
  await pickTime(services, 'End', '2027-01-14T00:10');

  await pressControl('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    {startAt: toInstant('2027-01-13T23:50'), endAt: toInstant('2027-01-14T00:10')},
  ]);
});

test("keeps the instants and order of entries in Chicago's repeated hour", async () => {
  setTimeZone('America/Chicago');
  const first = buildDiaperEntry({startAt: '2026-11-01T06:20Z', kind: 'wet'});
  const second = buildDiaperEntry({startAt: '2026-11-01T07:20Z', kind: 'dirty'});
  const services = await openDiary({now: '2026-11-01T12:00', entries: [first, second]});
  await pressControl('01:20, Diaper, Dirty');
  await pickTime(services, 'Time', '2026-11-01T01:20');
  await fillField('Note', 'Leaked');

  await pressControl('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    first,
    {id: second.id, startAt: '2026-11-01T07:20:00.000Z', note: 'Leaked'},
  ]);
});

test('saves one entry for a double tap', async () => {
  const services = await openDiary();
  await openNewEditor('Diaper');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await advanceTime(1000);

  expect(await readStoredEntries(services)).toHaveLength(1);
});

test('saves a bottle two days ago without starting a timer', async () => {
  const services = await openDiary();
  await pressControl('Previous day');
  await pressControl('Previous day');
  await openNewEditor('Feed');
  await pressControl('Bottle', 'radio');
  await pressControl('90 ml', 'radio');

  await pressControl('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    {method: 'bottle', amountMl: 90, startAt: toInstant('2027-01-12T14:20'), endAt: null},
  ]);
  expect(screen.queryByRole('button', {name: /^Stop|Set end/})).toBeNull();
});

test("does not carry a bottle's offered amount over to a breast feed", async () => {
  await openDiary({entries: [buildFeedEntry({amountMl: 130})]});
  await openNewEditor('Feed');
  expect(screen.getByLabelText('Amount, ml')).toHaveDisplayValue('130');

  await pressControl('Breast', 'radio');

  expect(screen.getByLabelText('Amount, ml')).toHaveDisplayValue('');
});

test('moves the duration with a corrected side', async () => {
  const feed = buildFeedEntry({method: 'breast', side: 'left', leftDurationSeconds: 600});
  const services = await openDiary({entries: [feed]});
  await pressControl(/Breast feed/);
  await pressControl('Right', 'radio');

  await pressControl('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    {leftDurationSeconds: null, rightDurationSeconds: 600},
  ]);
});

test('blocks 3520 kg with the allowed range and keeps the text', async () => {
  await openDiary();
  await openNewEditor('Weight');
  await fillField('Weight, kg', '3520');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 kg to 20 kg');
  expect(screen.getByLabelText('Weight, kg')).toHaveDisplayValue('3520');
});

test.each([
  ['Solids', {Food: 'Pear', 'Amount, g': '30', Reaction: 'Loved it'}, 'Pear · Loved it, 30 g'],
  ['Temperature', {'Temperature, °C': '37.6'}, '37.6 °C'],
  ['Weight', {'Weight, kg': '4,25'}, '4.25 kg'],
  ['Medicine', {Name: 'Vitamin D', Amount: '1/2 dropper'}, 'Vitamin D · 1/2 dropper'],
  ['Pumping', {'Amount, ml': '110'}, 'Both sides, 110 ml'],
])('lists a new %s entry', async (typeName, fields, expectedText) => {
  await openDiary();
  await openNewEditor(typeName);
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }

  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: `14:20, ${typeName}, ${expectedText}`}),
  ).toBeOnTheScreen();
});

test.each([
  ['100.3', 0],
  ['100.4', 1],
  ['110', 1],
])('for %s °F, shows the fever text %i times', async (text, expectedCount) => {
  await openDiary({state: {settings: {units: 'imperial'}}});
  await openNewEditor('Temperature');

  await fillField('Temperature, °F', text);

  expect(screen.queryAllByText(FEVER_TEXT)).toHaveLength(expectedCount);
});

test('puts the urgent line before the fever text for a baby under 3 months', async () => {
  await openDiary();
  await openNewEditor('Temperature');

  await fillField('Temperature, °C', '38');

  expect(screen.getAllByText(/medical help now|Fever range/)[0]).toHaveTextContent(
    /^Get medical help now/,
  );
});

test('shows the time since the last dose of the chosen medicine', async () => {
  await openDiary({entries: [buildMedicineEntry({startAt: '2027-01-14T10:00'})]});
  await openNewEditor('Medicine');

  await pressControl('Vitamin D', 'radio');

  expect(screen.getByText('Last dose 4 h 20 min ago')).toBeOnTheScreen();
});

test('shows a cry entry without a percentage', async () => {
  await openDiary({entries: [buildCryEntry()]});

  await pressControl(/Cry check/);

  expect(screen.getByText('Likely hungry')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test.each([
  ['Delete feed', 0],
  ['Keep it', 1],
])('answering "%s" leaves %i entries', async (answer, expectedCount) => {
  const services = await openDiary({entries: [buildFeedEntry()]});
  await pressControl(/Bottle/);
  await pressControl('Delete');

  await pressControl(answer);

  expect(await readStoredEntries(services)).toHaveLength(expectedCount);
});

test('asks before closing an editor with typed text', async () => {
  await openDiary();
  await openNewEditor('Diaper');
  await fillField('Note', 'Rash');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the editor open with its input after a failed write', async () => {
  const services = await openDiary();
  await openNewEditor('Diaper');
  await fillField('Note', 'Rash');
  services.storage.isWriteFailing = true;

  await pressControl('Save');

  expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rash');
});
