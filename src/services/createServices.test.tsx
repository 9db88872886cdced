import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {seedStorage} from '../../dev/sampleData/seedStorage';
import {buildSeed} from '../../test/buildSeed';
import {DEFAULT_NOW} from '../../test/factories';
import {advanceTime, launchApp, pressControl} from '../../test/renderApp';
import {createServices} from './createServices';

const mockFiles = new Map<string, string>();
const mockClipBase64 = readFileSync('test/fixtures/cry/infant-cry.wav', 'base64');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/tmp',
  exists: async (path: string) => mockFiles.has(path),
  mkdir: async () => {},
  readdir: async () => [],
  readFile: async (path: string) => mockFiles.get(path),
  unlink: async (path: string) => mockFiles.delete(path),
}));
jest.mock('expo', () => ({}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  AudioModule: {
    AudioStream: jest.fn(() => ({
      start: async () => {},
      startFileRecordingAsync: async ({uri}: {uri: string}) =>
        mockFiles.set(uri.replace('file://', ''), mockClipBase64),
      stopFileRecordingAsync: async () => {},
      addListener(_event: string, listener: (buffer: object) => void) {
        const interval = setInterval(
          () => listener({data: new ArrayBuffer(32000), sampleRate: 16000}),
          1000,
        );
        return {remove: () => clearInterval(interval)};
      },
      stop() {},
      release() {},
    })),
  },
}));
jest.mock('expo-haptics', () => ({impactAsync: async () => {}, ImpactFeedbackStyle: {}}));
jest.mock('expo-localization', () => ({getLocales: () => [{}], getCalendars: () => [{}]}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn(), hide: jest.fn()}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent() {},
  getTriggerNotificationIds: async () => [],
  getDisplayedNotifications: async () => [],
  cancelAllNotifications: async () => {},
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../../modules/install-attribution', () => ({}));
jest.mock('../../modules/store-billing', () => ({
  getOffers: async () => [],
  getPurchases: async () => [],
  addListener: () => ({remove() {}}),
}));

test('runs a cry check through the real adapters and leaves no file', async () => {
  jest.useFakeTimers({now: new Date(DEFAULT_NOW)});
  const services = createServices();
  await seedStorage(services.storage, buildSeed({}));
  await launchApp(services);

  await pressControl('Tap to listen');
  await advanceTime(5500);

  expect(screen.getByRole('heading', {name: /^Possibly /})).toBeOnTheScreen();
  expect(mockFiles.size).toBe(0);
});
