import {act, render, screen, userEvent} from '@testing-library/react-native';
import App from '../App';
import {seedStorage} from '../dev/sampleData/seedStorage';
import type {Services} from '../src/services/types';
import {buildSeed, type SeedOptions} from './buildSeed';
import {DEFAULT_NOW} from './factories';
import {createFakeServices, type FakeServices} from './fakes/createFakeServices';

export type RenderOptions = SeedOptions & {now?: string; services?: FakeServices};

// Longer than any screen transition.
const TRANSITION_DURATION_MS = 600;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the App on whatever `services.storage` holds. */
export async function launchApp(services: Services) {
  await render(<App services={services} />);
  await advanceTime(0);
}

/** Mounts the whole App over fakes, with fake timers that start at `now`. */
export async function renderApp({
  now = DEFAULT_NOW,
  services = createFakeServices(),
  ...seedOptions
}: RenderOptions = {}) {
  jest.useFakeTimers({now: new Date(now)});
  await seedStorage(services.storage, buildSeed(seedOptions));
  await launchApp(services);
  return {services, user: userEvent.setup()};
}

/** Kills the app, so that no pending timer runs, and launches it again at `now`. */
export async function restartApp(services: FakeServices, now?: string) {
  await screen.unmount();
  jest.clearAllTimers();
  services.device.removeAppStatusListeners();
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  // The App keeps one store per services object, and a new process has a new one.
  await launchApp({...services});
}

/** Presses the control with this accessible name and waits for a transition that it may start. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(TRANSITION_DURATION_MS);
}
