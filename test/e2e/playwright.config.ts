import {defineConfig} from '@playwright/test';
import {baseConfig, previewServer} from '../browser/baseConfig';
import {djangoServer} from '../browser/djangoServer';

export default defineConfig({
  ...baseConfig,
  webServer: [previewServer, djangoServer],
  projects: [
    {name: 'flows'},
    // At phone size, each screenshot also runs axe.
    {name: 'phone', testDir: '../screenshots', use: {contextOptions: {reducedMotion: 'reduce'}}},
  ],
});
