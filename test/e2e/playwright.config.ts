import {defineConfig} from '@playwright/test';
import {baseConfig, previewServer} from '../browser/baseConfig';

export default defineConfig({...baseConfig, webServer: [previewServer]});
