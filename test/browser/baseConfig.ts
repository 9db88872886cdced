import type {PlaywrightTestConfig} from '@playwright/test';
import path from 'node:path';
import which from 'which';

// Factories convert local times in this process, so it shares the browser's time zone.
process.env.TZ = 'UTC';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

export const projectRoot = path.resolve(__dirname, '../..');

export const previewServer = {
  command: `sirv build/preview --dev --quiet --host 127.0.0.1 --port ${previewPort}`,
  cwd: projectRoot,
  url: `http://127.0.0.1:${previewPort}`,
};

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--autoplay-policy=no-user-gesture-required'],
};

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(projectRoot, 'build/playwright'),
  timeout: 90_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: previewServer.url,
    viewport: {width: 390, height: 844},
    timezoneId: 'UTC',
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions,
  },
};
