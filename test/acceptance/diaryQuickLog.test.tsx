import {screen} from '@testing-library/react-native';
import {createFeedTimer} from '../../src/domain/diary/feedTimer';
import {fillField, openDiary, openNewEditor, pickTime, readStoredEntries} from '../diaryScreen';
import {BABY_ID, buildFeedEntry, buildSleepEntry, toInstant} from '../factories';
import {pressControl, restartApp} from '../renderApp';

function setClock(time: string) {
  jest.setSystemTime(new Date(`2027-01-14T${time}`));
}

test.each([
  [['Start sleep'], /Nap, Still asleep/],
  [['Log a diaper', 'Dry'], /Diaper, Dry/],
  [['Log a feed', 'Bottle, 130 ml'], /^14:20, Bottle, 130 ml/],
])('%j adds an entry that Undo removes', async (controlNames, rowName) => {
  const feed = buildFeedEntry({amountMl: 130});
  const services = await openDiary({entries: [feed]});
  for (const name of controlNames) {
    await pressControl(name);
  }
  expect(screen.getByRole('button', {name: rowName})).toBeOnTheScreen();

  await pressControl('Undo');

  expect(await readStoredEntries(services)).toEqual([feed]);
});

test('hides Undo when the next sheet opens', async () => {
  await openDiary();
  await pressControl('Start sleep');

  await pressControl('Log a feed');

  expect(screen.queryByText('Undo', {includeHiddenElements: true})).toBeNull();
});

test('backdates a diaper with a chip', async () => {
  await openDiary();
  await pressControl('Log a diaper');
  await pressControl('15 min ago', 'radio');

  await pressControl('Wet');

  expect(screen.getByRole('button', {name: '14:05, Diaper, Wet'})).toBeOnTheScreen();
});

test('opens the bottle editor when there is no bottle to repeat', async () => {
  await openDiary();
  await pressControl('Log a feed');

  await pressControl('Bottle, Set amount');

  expect(screen.getByRole('radio', {name: 'Bottle'})).toBeChecked();
});

test('counts the time since the last feed from its start', async () => {
  const feed = buildFeedEntry({startAt: '2027-01-14T14:00', endAt: '2027-01-14T14:25'});
  await openDiary({now: '2027-01-14T14:40', entries: [feed]});

  await pressControl('Log a feed');

  expect(screen.getByText('Last feed: 40 min ago')).toBeOnTheScreen();
});

test.each([
  ['sleep', ['Start sleep']],
  ['feed', ['Log a feed', 'Start left']],
])('keeps a %s timer running while the app is killed', async (type, controlNames) => {
  const services = await openDiary({now: '2027-01-14T03:00'});
  for (const name of controlNames) {
    await pressControl(name);
  }

  await restartApp(services, '2027-01-14T03:18:10');
  await pressControl('Diary', 'tab');

  expect(screen.getByText(/^18 min \d\d s$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: `Stop ${type} timer`})).toBeOnTheScreen();
});

test('times a sleep in its editor', async () => {
  await openDiary();
  await openNewEditor('Sleep');
  await pressControl('Start timer');
  setClock('15:00');

  await pressControl('Stop timer');

  expect(screen.getByRole('button', {name: '14:20, Nap, Until 15:00, 40 min'})).toBeOnTheScreen();
});

test('times each side of a breast feed in its editor', async () => {
  const services = await openDiary();
  await openNewEditor('Feed');
  await fillField('Note', 'Sleepy');
  setClock('14:30');
  await pressControl('Start right timer');
  setClock('14:40');
  await pressControl('Start left timer');
  setClock('14:45');

  await pressControl('Stop and save');

  expect(await readStoredEntries(services)).toMatchObject([
    {
      side: 'both',
      lastSide: 'left',
      rightDurationSeconds: 600,
      leftDurationSeconds: 300,
      note: 'Sleepy',
    },
  ]);
});

test('leaves the feed timer running when its editor closes', async () => {
  await openDiary({entries: [buildFeedEntry({method: 'bottle'})]});
  await openNewEditor('Feed');
  await pressControl('Breast', 'radio');
  await pressControl('Start left timer');

  await pressControl('Close');

  expect(screen.getByText('Feeding · left side')).toBeOnTheScreen();
});

test('excludes a pause from the duration of a feed', async () => {
  const feedTimers = [createFeedTimer(BABY_ID, 'left', new Date('2027-01-14T14:10'))];
  await openDiary({state: {feedTimers}});
  await pressControl('Pause feed timer');
  setClock('14:40');
  await pressControl('Resume feed timer');
  setClock('14:45');

  await pressControl('Stop feed timer');

  expect(
    screen.getByRole('button', {name: '14:10, Breast feed, Left side, 15 min'}),
  ).toBeOnTheScreen();
});

test('shows the side that a feed on both sides ended on', async () => {
  await openDiary({entries: [buildFeedEntry({method: 'breast', side: 'both', lastSide: 'left'})]});

  await pressControl('Log a feed');

  expect(screen.getByRole('button', {name: 'Start left, Used last'})).toBeOnTheScreen();
});

test('asks for the end of a feed timer that has run for 30 h before a new feed', async () => {
  const feedTimers = [createFeedTimer(BABY_ID, 'left', new Date('2027-01-13T08:20'))];
  await openDiary({state: {feedTimers}});
  await pressControl('Log a feed');

  await pressControl(/^Start right/);

  expect(screen.getByText('This feed needs an end time')).toBeOnTheScreen();
});

describe('a sleep timer that has run for 30 h', () => {
  const sleep = buildSleepEntry({startAt: '2027-01-13T08:20'});

  test('must be resolved before a new sleep starts', async () => {
    const services = await openDiary({entries: [sleep]});

    await pressControl('Start sleep');

    expect(screen.getByText('This sleep needs an end time')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([sleep]);
  });

  test('accepts an end time', async () => {
    const services = await openDiary({entries: [sleep]});
    await pressControl('Set end');
    await pickTime(services, 'End', '2027-01-13T09:30');

    await pressControl('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      {endAt: toInstant('2027-01-13T09:30')},
    ]);
  });

  test('can be discarded', async () => {
    const services = await openDiary({entries: [sleep]});
    await pressControl('Set end');
    await pressControl('Discard', 'link');

    await pressControl('Delete sleep');

    expect(await readStoredEntries(services)).toEqual([]);
  });
});
