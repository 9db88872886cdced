import {expect, type Locator, type Page, test} from '@playwright/test';
import {openApp, setControl} from '../browser/openApp';

async function openPumpingEditor(page: Page) {
  await openApp(page);
  await page.getByRole('tab', {name: 'Diary'}).click();
  await page.getByRole('button', {name: 'Add an entry'}).click();
  await page.getByRole('button', {name: /^Pumping,/}).click();
}

async function swipeEditorDown(page: Page) {
  const heading = page.getByRole('heading', {name: 'Pumping'});
  await heading.hover();
  const {x, y, width} = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 250, {steps: 8});
  await page.mouse.up();
}

async function expectToastAbove(page: Page, element: Locator) {
  await expect(async () => {
    const toastBox = (await page.getByRole('status').boundingBox())!;
    const elementBox = (await element.boundingBox())!;
    expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(elementBox.y);
  }).toPass();
}

test('a downward swipe closes a sheet', async ({page}) => {
  await openPumpingEditor(page);

  await swipeEditorDown(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a downward swipe asks before it discards input', async ({page}) => {
  await openPumpingEditor(page);
  await page.getByRole('textbox', {name: 'Amount'}).fill('110');

  await swipeEditorDown(page);

  await expect(page.getByRole('button', {name: 'Discard changes'})).toBeVisible();
});

test('a save error does not cover the editor', async ({page}) => {
  await openPumpingEditor(page);
  await page.getByRole('textbox', {name: 'Amount'}).fill('110');
  await setControl(page, 'storageFault', 'write fails');

  await page.getByRole('button', {name: 'Save'}).click();

  await expectToastAbove(page, page.getByRole('dialog'));
});

test('a toast clears the timer banner while the mini player shows', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Sounds'}).click();
  await page.getByRole('checkbox', {name: 'Rain'}).click();
  await page.getByRole('tab', {name: 'Diary'}).click();

  await page.getByRole('button', {name: 'Start sleep'}).click();

  await expectToastAbove(page, page.getByRole('button', {name: /^Stop/}));
});
