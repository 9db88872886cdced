import {defineConfig} from '@playwright/test';
import {baseConfig, previewServer} from '../browser/baseConfig';
import {djangoServer} from '../browser/djangoServer';

export default defineConfig({
  ...baseConfig,
  webServer: [previewServer, djangoServer],
});
