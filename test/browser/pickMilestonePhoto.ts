import type {Page} from '@playwright/test';
import {Resvg} from '@resvg/resvg-js';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {projectRoot} from './baseConfig';

/** Adds a picture, rendered from the app's own art, in the open milestone editor. */
export async function pickMilestonePhoto(page: Page) {
  const svg = readFileSync(path.join(projectRoot, 'src/assets/svg/sound-cover-womb.svg'));
  const buffer = new Resvg(svg, {fitTo: {mode: 'width', value: 800}}).render().asPng();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a photo'}).click();
  await (await fileChooser).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
}
