import {act, screen} from '@testing-library/react-native';
import {STATE_KEY} from '../../src/domain/storage/storageFormat';
import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTime, launchApp, pressControl, renderApp} from '../renderApp';
import {playSounds} from './playSounds';

async function recreateActivity(services: FakeServices) {
  await act(() => services.device.emitAppStatus('background'));
  await screen.unmount();
  services.device.emitAppStatus('active');
  await launchApp(services);
}

async function returnFromOtherTimeZone({device}: FakeServices) {
  await act(() => device.emitAppStatus('background'));
  device.hasTimeZoneChanged = () => true;
  await act(() => device.emitAppStatus('active'));
  await advanceTime(0);
}

describe('after Android recreates the activity', () => {
  test('offers to pause the sound that is still playing', async () => {
    const services = await playSounds(['White noise']);

    await recreateActivity(services);

    expect(screen.getByRole('button', {name: /^Pause/})).toBeOnTheScreen();
  });

  test('keeps a later save when the subscription changes', async () => {
    const {services} = await renderApp();
    await recreateActivity(services);
    await pressControl('More', 'tab');
    await pressControl('Imperial', 'radio');
    const setMany = jest.spyOn(services.storage, 'setMany');

    await act(() => services.billing.setState('yearly'));
    await advanceTime(1000);

    const writtenUnits = setMany.mock.calls.map(
      ([values]) => JSON.parse(values[STATE_KEY]).settings.units,
    );
    expect(new Set(writtenUnits)).toEqual(new Set(['imperial']));
  });
});

describe("Android's back button", () => {
  test('cancels a recording', async () => {
    const {services} = await renderApp();
    await pressControl('Tap to listen');

    await act(() => services.device.backPressListener?.());
    await advanceTime(500);

    expect(screen.getByRole('button', {name: 'Tap to listen'})).toBeOnTheScreen();
  });

  test('has its default action again after a recording', async () => {
    const {services} = await renderApp();
    await pressControl('Tap to listen');

    await pressControl('Cancel');

    expect(services.device.backPressListener).toBeNull();
  });
});

describe('after a change of time zone', () => {
  test('reloads on returning to the app', async () => {
    const {services} = await renderApp();

    await returnFromOtherTimeZone(services);

    expect(services.device.reloadCount).toBe(1);
  });

  test('reloads only after an open form has closed', async () => {
    const {services} = await renderApp();
    await pressControl('More', 'tab');
    await pressControl(/^Baby profile/);

    await returnFromOtherTimeZone(services);
    expect(services.device.reloadCount).toBe(0);

    await pressControl('Back');
    expect(services.device.reloadCount).toBe(1);
  });

  test('does not interrupt a sound', async () => {
    const services = await playSounds(['White noise']);

    await returnFromOtherTimeZone(services);

    expect(services.device.reloadCount).toBe(0);
  });
});
