import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPremiumServices} from '../fakes/createPremiumServices';
import {advanceTime, pressControl} from '../renderApp';
import {playSounds} from './playSounds';

test('check 7: a two-layer mix fades out and is silent at 15 minutes, with JS timers suspended', async () => {
  const {player, device} = await playSounds(['Rain', 'Heartbeat']);
  await pressControl('Open mixer');
  await fireEvent.press(screen.getByRole('radio', {name: '15 min'}));
  await act(() => device.emitAppStatus('background'));

  await act(() => player.advanceNativeTime(890_000));
  const gainsAtFadeStart = player.getAudibleGains();
  await act(() => player.advanceNativeTime(5000));
  const gainsAtFadeMidpoint = player.getAudibleGains();
  await act(() => player.advanceNativeTime(5000));

  expect(gainsAtFadeStart).toEqual({rain: 0.4, heartbeat: 0.4});
  expect(gainsAtFadeMidpoint).toEqual({rain: 0.1, heartbeat: 0.1});
  expect(player.getAudibleGains()).toEqual({});
  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('filters the catalogue', async () => {
  await playSounds([]);

  await pressControl('Noise', 'radio');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('a second tap removes a sound', async () => {
  const {player} = await playSounds(['Rain', 'Sea']);

  await pressControl('Rain', 'checkbox');

  expect(player.getAudibleGains()).toEqual({sea: 0.4});
});

test('refuses a fifth layer with a message', async () => {
  const {player} = await playSounds(['Rain', 'Sea', 'Heartbeat', 'Pink noise']);

  await pressControl('White noise', 'checkbox');

  expect(screen.getByText(/^You can mix up to 4 sounds/)).toBeOnTheScreen();
  expect(player.getLoadedSoundIds()).toEqual(['rain', 'sea', 'heartbeat', 'pink-noise']);
});

test('a slider changes only its own layer', async () => {
  const {player} = await playSounds(['Rain', 'Sea']);
  await pressControl('Open mixer');

  await fireEvent(screen.getByLabelText('Sea volume'), 'valueChange', 75);

  expect(player.getAudibleGains()).toEqual({rain: 0.4, sea: 0.75});
});

test('a sound that fails to load shows an error and leaves the other layers playing', async () => {
  const {player} = await playSounds(['Rain']);
  player.failingSoundIds = ['sea'];

  await pressControl('Sea', 'checkbox');

  expect(await screen.findByText(/^We couldn't play Sea/)).toBeOnTheScreen();
  expect(player.getAudibleGains()).toEqual({rain: 0.4});
});

describe('mini player', () => {
  test('pauses from another tab', async () => {
    const {player} = await playSounds(['Rain']);
    await pressControl('More', 'tab');

    await pressControl('Pause sounds');

    expect(player.getAudibleGains()).toEqual({});
  });

  test('counts the timer down', async () => {
    await playSounds(['Rain']);
    await pressControl('Open mixer');
    await pressControl('30 min', 'radio');
    await advanceTime(120_000);

    await pressControl('Close');

    expect(screen.getByText('1 sound · 28 min left')).toBeOnTheScreen();
  });

  test('shows a pause caused by headphone removal', async () => {
    const {player} = await playSounds(['Rain', 'Sea']);

    await act(async () => player.setPlayingNatively(false));

    expect(screen.getByText('2 sounds · Paused')).toBeOnTheScreen();
  });

  test('can be closed while paused', async () => {
    const {player} = await playSounds(['Rain']);
    await pressControl('Pause sounds');

    await pressControl('Close player');

    expect(screen.queryByRole('button', {name: 'Play sounds'})).toBeNull();
    expect(player.getLoadedSoundIds()).toEqual([]);
  });
});

describe('premium', () => {
  test('a locked sound opens the paywall', async () => {
    const {player} = await playSounds([]);

    await pressControl('Womb, locked, Premium', 'checkbox');

    expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
    expect(player.getLoadedSoundIds()).toEqual([]);
  });

  test('expiry does not stop current playback', async () => {
    const {player, billing} = await playSounds(['Womb'], {services: createPremiumServices()});

    await act(async () => billing.setState('expired'));

    expect(screen.getByRole('checkbox', {name: 'Forest, locked, Premium'})).toBeOnTheScreen();
    expect(player.getAudibleGains()).toEqual({womb: 0.4});
  });

  test('a free sound does not restart a locked layer after the timer has ended', async () => {
    const {player, billing, device} = await playSounds(['Womb'], {
      services: createPremiumServices(),
    });
    await pressControl('Open mixer');
    await pressControl('15 min', 'radio');
    await pressControl('Close');
    await act(async () => billing.setState('expired'));
    jest.setSystemTime(Date.now() + 16 * 60_000);
    await act(async () => device.emitAppStatus('active'));

    await pressControl('Rain', 'checkbox');

    expect(player.getAudibleGains()).toEqual({rain: 0.4});
  });
});
