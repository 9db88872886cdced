import {expect, test} from '@playwright/test';
import {openApp} from '../browser/openApp';

test.beforeEach(async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Diary'}).click();
});

test('keeps one running sleep after a double tap and a reload', async ({page}) => {
  await page.getByRole('button', {name: 'Start sleep'}).dblclick();
  await page.getByText('Sleep timer started').waitFor();

  await page.reload();
  await page.getByRole('tab', {name: 'Diary'}).click();

  await expect(page.getByRole('button', {name: 'Stop sleep timer'})).toBeVisible();
  await expect(page.getByRole('button', {name: /, Nap,/})).toHaveCount(1);
});

test('raises the temperature when its ruler is dragged left', async ({page}) => {
  await page.getByRole('button', {name: 'Add an entry'}).click();
  await page.getByRole('button', {name: 'Temperature'}).click();
  const input = page.getByRole('textbox', {name: 'Temperature'});
  await input.hover();
  const {x, y} = (await page.getByText('38.0').boundingBox())!;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, {steps: 4});
  await page.mouse.up();

  await expect(input).toHaveValue('38.2');
});
