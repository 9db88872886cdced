import {act, screen} from '@testing-library/react-native';
import {synthesizeSpeech} from '../../dev/audio/synthesizeSpeech';
import {buildFeedEntry} from '../factories';
import {recordCry} from '../recordCry';
import {pressControl, renderApp} from '../renderApp';

const NO_CRY_MESSAGE = "We didn't hear crying — try closer to baby";

test('check 1: explains a denied microphone, offers the settings and records nothing', async () => {
  const {services} = await renderApp();
  services.permissions.grantsMicrophone = false;

  await pressControl('Tap to listen');
  await pressControl('Open settings');

  expect(screen.getByText(/Hushlet needs it for 5 seconds/)).toBeOnTheScreen();
  expect(services.permissions.settingsOpenCount).toBe(1);
  expect(services.recorder.recordingCount).toBe(0);
});

test('check 2: gives a reason with suggestions for a cry and deletes the clip', async () => {
  const {services} = await renderApp();

  await recordCry(services);

  expect(screen.getByRole('heading', {name: 'Possibly hungry'})).toBeOnTheScreen();
  expect(screen.getByText('Offer a feed')).toBeOnTheScreen();
  expect(screen.getByText('Add a calming sound')).toBeOnTheScreen();
  expect(services.files.contentsByPath.size).toBe(0);
});

test('check 3: reports no crying for speech', async () => {
  const {services} = await renderApp();

  await recordCry(services, synthesizeSpeech());

  expect(screen.getByText(NO_CRY_MESSAGE)).toBeOnTheScreen();
});

test('reports no crying for silence', async () => {
  const {services} = await renderApp();

  await recordCry(services, new Float32Array(80000));

  expect(screen.getByText(NO_CRY_MESSAGE)).toBeOnTheScreen();
});

test('offers the record button again after a visit to the system settings', async () => {
  const {services} = await renderApp();
  services.permissions.grantsMicrophone = false;
  await pressControl('Tap to listen');

  await act(() => services.device.emitAppStatus('background'));
  await act(() => services.device.emitAppStatus('active'));

  expect(screen.getByRole('button', {name: 'Tap to listen'})).toBeOnTheScreen();
});

test('shows the countdown while recording', async () => {
  await renderApp();

  await pressControl('Tap to listen');

  expect(screen.getByRole('timer')).toHaveTextContent('5seconds left');
});

test('returns to the record button on Cancel', async () => {
  await renderApp();
  await pressControl('Tap to listen');

  await pressControl('Cancel');

  expect(screen.getByText('Listening stopped')).toBeOnTheScreen();
});

test('explains a recorder failure', async () => {
  const {services} = await renderApp();
  services.recorder.isFailing = true;

  await pressControl('Tap to listen');

  expect(screen.getByText("We couldn't record that")).toBeOnTheScreen();
});

test('shows the time since the start of the last feed', async () => {
  const feed = buildFeedEntry({startAt: '2027-01-14T14:00', endAt: '2027-01-14T14:25'});

  await renderApp({entries: [feed], now: '2027-01-14T14:40'});

  expect(screen.getByRole('button', {name: /Last feed/})).toHaveTextContent(/40 min/);
});

test('shows the time since a feed from before a 13-hour night', async () => {
  await renderApp({
    now: '2027-01-14T07:30',
    entries: [buildFeedEntry({startAt: '2027-01-13T18:30'})],
  });

  expect(screen.getByRole('button', {name: /Last feed/})).toHaveTextContent(/13 h/);
});

test('opens When to get help from the footer', async () => {
  await renderApp();

  await pressControl('When to get help', 'link');

  expect(screen.getByText('Call your emergency number')).toBeOnTheScreen();
});
