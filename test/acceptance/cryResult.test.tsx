import {screen} from '@testing-library/react-native';
import {synthesizeCry} from '../../dev/audio/synthesizeCry';
import {createFeedTimer} from '../../src/domain/diary/feedTimer';
import type {CryEntry, Entry} from '../../src/domain/diary/types';
import {readStoredData} from '../../src/redux/persistence/readStoredData';
import {readStoredEntries} from '../diaryScreen';
import {BABY_ID, buildFeedEntry, buildSleepEntry, buildTemperatureEntry} from '../factories';
import type {FakeServices} from '../fakes/createFakeServices';
import {recordCry} from '../recordCry';
import {pressControl, renderApp} from '../renderApp';

const hungryDiary = [
  buildFeedEntry({startAt: '2027-01-14T10:50', method: 'breast', side: 'left', amountMl: null}),
  buildSleepEntry({startAt: '2027-01-14T12:30', endAt: '2027-01-14T14:00'}),
];
const tiredDiary = [
  buildFeedEntry({startAt: '2027-01-14T13:50'}),
  buildSleepEntry({startAt: '2027-01-14T10:30', endAt: '2027-01-14T11:50'}),
];

async function openResult(entries: Entry[] = []) {
  const {services} = await renderApp({entries});
  await recordCry(services);
  return services;
}

async function readLatestEntry(services: FakeServices) {
  return (await readStoredData(services.storage)).entriesByMonth['2027-01'].at(-1);
}

test('cites the time since the last feed for hunger', async () => {
  await openResult(hungryDiary);

  expect(screen.getByRole('heading', {name: 'Likely hungry'})).toBeOnTheScreen();
  expect(screen.getByText('Last feed 3 h 30 min ago,')).toBeOnTheScreen();
});

test('starts a feed timer in one tap', async () => {
  const services = await openResult(hungryDiary);

  await pressControl('Start a feed');

  expect((await readStoredData(services.storage)).state?.feedTimers).toHaveLength(1);
});

test('repeats the last bottle in one tap', async () => {
  const services = await openResult([buildFeedEntry({startAt: '2027-01-14T10:50', amountMl: 120})]);

  await pressControl('Log 120 ml bottle');

  expect(await readLatestEntry(services)).toMatchObject({
    amountMl: 120,
    startAt: expect.stringContaining('T14:20'),
  });
});

test('asks for the end of a forgotten feed timer before a new feed', async () => {
  const feedTimers = [createFeedTimer(BABY_ID, 'left', new Date('2027-01-14T10:20'))];
  const {services} = await renderApp({state: {feedTimers}});
  await recordCry(services);

  await pressControl('Start a feed');

  expect(screen.getByText('This feed needs an end time')).toBeOnTheScreen();
});

describe('with a running sleep', () => {
  const runningSleep = buildSleepEntry({startAt: '2027-01-14T12:30'});

  test('a feed ends the sleep at the time of the check', async () => {
    const services = await openResult([runningSleep]);
    jest.setSystemTime(new Date('2027-01-14T14:25'));

    await pressControl('Start a feed');

    expect(await readStoredEntries(services)).toMatchObject([
      {endAt: expect.stringContaining('T14:20')},
    ]);
  });

  test('undoing the feed resumes the sleep', async () => {
    const services = await openResult([runningSleep]);
    await pressControl('Start a feed');

    await pressControl('Undo');

    expect(await readStoredData(services.storage)).toMatchObject({
      entriesByMonth: {'2027-01': [runningSleep]},
      state: {feedTimers: []},
    });
  });
});

test('starts a nap in one tap', async () => {
  const services = await openResult(tiredDiary);

  await pressControl('Start a nap');

  expect(await readLatestEntry(services)).toMatchObject({type: 'sleep', endAt: null});
});

test('plays the calming sound in one tap', async () => {
  const services = await openResult();

  await pressControl('Play white noise');

  expect(Object.keys(services.player.getAudibleGains())).toEqual(['white-noise']);
});

test('logs a cry entry with its four features and no audio', async () => {
  const services = await openResult();

  await pressControl('Log as diary note');

  const entry = (await readLatestEntry(services)) as CryEntry;
  expect(entry).toMatchObject({type: 'cry', topReason: 'hunger'});
  expect(Object.keys(entry.features)).toEqual(['rmsDb', 'cryRatio', 'pauseRateHz', 'pitchHz']);
});

test('keeps only the last answer to What helped', async () => {
  const services = await openResult();

  await pressControl('Burp', 'radio');
  await pressControl('Cuddle', 'radio');

  expect((await readStoredData(services.storage)).state?.cryFeedback).toMatchObject([
    {reason: 'attention'},
  ]);
});

test('ranks again after the wake time is added', async () => {
  const services = await openResult();
  services.datePicker.answers.push('2027-01-14T11:50');

  await pressControl('Add wake time');
  await pressControl('Pick another time');

  expect(screen.getByText('Awake for 2 h 30 min,')).toBeOnTheScreen();
});

test('shows a fever of the last 24 hours', async () => {
  await openResult([buildTemperatureEntry({startAt: '2027-01-13T15:00', celsius: 38.2})]);

  expect(screen.getByText('38.2 °C, Yesterday 15:00')).toBeOnTheScreen();
});

test('does not show a fever from more than 24 hours ago', async () => {
  await openResult([buildTemperatureEntry({startAt: '2027-01-13T14:00', celsius: 38.2})]);

  expect(screen.getByText('Try first')).toBeOnTheScreen();
  expect(screen.queryByText(/38\.2/)).toBeNull();
});

test('puts the doctor advice before the suggestions for a sustained, high-pitched cry', async () => {
  const {services} = await renderApp();

  await recordCry(services, synthesizeCry({pitchHz: 750, boutSeconds: 1.6, pauseSeconds: 0.2}));

  const [firstMatch] = screen.getAllByText(/unusually high-pitched|Try first/);
  expect(firstMatch).toHaveTextContent('This cry is unusually high-pitched');
});
