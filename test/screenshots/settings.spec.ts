import {type Page, test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, type OpenOptions, sampleEntries} from '../browser/openApp';
import {buildBaby, buildWeightEntry} from '../factories';

async function openMore(page: Page, options: OpenOptions = {}) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'More'}).click();
}

async function captureSubscreen(page: Page, buttonName: string, screenshotName: string) {
  await page.getByRole('button', {name: buttonName}).click();
  await captureScreenshot(page, screenshotName);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

test('More with a diary', async ({page}) => {
  const birthWeight = buildWeightEntry({startAt: '2026-11-02T10:00', kg: 3.3});
  await openMore(page, {entries: [...sampleEntries, birthWeight]});
  await captureScreenshot(page, 'settings-more');
  await captureSubscreen(page, 'Growth', 'settings-growth');
  await captureSubscreen(page, "Doctor's summary", 'settings-doctor-summary');
  await captureSubscreen(page, 'Privacy choices', 'settings-privacy');

  await page.getByRole('button', {name: 'Delete all data'}).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-more-end');
  await page.getByRole('button', {name: 'Delete all data'}).click();
  await captureScreenshot(page, 'settings-delete-all');
});

test('More without a diary', async ({page}) => {
  await openMore(page);
  await captureSubscreen(page, 'Growth', 'settings-growth-empty');
  await captureSubscreen(page, "Doctor's summary", 'settings-doctor-summary-empty');
});

test('preterm twins in imperial units', async ({page}) => {
  const babies = [
    buildBaby({sex: null, dueDate: '2026-11-30'}),
    buildBaby({id: 'twin', name: 'Noah', dueDate: '2026-11-30'}),
  ];
  await openMore(page, {entries: sampleEntries, state: {babies, settings: {units: 'imperial'}}});
  await captureSubscreen(page, 'Growth', 'settings-growth-trend');

  await page.getByRole('button', {name: 'Switch or add a baby'}).click();
  await captureScreenshot(page, 'settings-baby-switcher');
  await page.getByRole('button', {name: 'Edit the profile of Noah'}).click();
  await captureScreenshot(page, 'settings-baby-profile');
  await page.getByRole('button', {name: 'Remove this baby'}).click();
  await captureScreenshot(page, 'settings-baby-removal');
});
