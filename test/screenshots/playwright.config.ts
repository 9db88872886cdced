import {defineConfig} from '@playwright/test';
import {baseConfig, previewServer} from '../browser/baseConfig';

export default defineConfig({
  ...baseConfig,
  webServer: previewServer,
  projects: [
    {name: 'small-phone', use: {viewport: {width: 360, height: 640}}},
    {name: 'phone', use: {viewport: {width: 390, height: 844}, deviceScaleFactor: 1.5}},
    {name: 'tablet-portrait', use: {viewport: {width: 820, height: 1180}}},
    {name: 'tablet-landscape', use: {viewport: {width: 1180, height: 820}}},
  ],
  use: {...baseConfig.use, contextOptions: {reducedMotion: 'reduce'}},
});
