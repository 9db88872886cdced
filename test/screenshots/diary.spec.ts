import {type Page, test} from '@playwright/test';
import {createFeedTimer} from '../../src/domain/diary/feedTimer';
import {captureScreenshot} from '../browser/captureScreenshot';
import {
  answerDatePicker,
  openApp,
  type OpenOptions,
  sampleEntries,
  setControl,
} from '../browser/openApp';
import {
  BABY_ID,
  buildBaby,
  buildCryEntry,
  buildFeedEntry,
  buildMedicineEntry,
  buildPumpingEntry,
  buildSleepEntry,
  buildSolidsEntry,
  buildTemperatureEntry,
  buildWeightEntry,
} from '../factories';

const entries = [
  ...sampleEntries,
  buildCryEntry({startAt: '2027-01-14T14:10'}),
  buildFeedEntry({
    startAt: '2027-01-14T14:05',
    method: 'breast',
    side: 'right',
    amountMl: null,
    leftDurationSeconds: null,
    rightDurationSeconds: 240,
  }),
  buildMedicineEntry({startAt: '2027-01-14T09:10', amount: '1 drop'}),
];
const feedTimers = [createFeedTimer(BABY_ID, 'left', new Date('2027-01-14T14:14'))];

async function openDiary(page: Page, options: OpenOptions = {entries}) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'Diary'}).click();
  await page.getByRole('button', {name: 'Start sleep'}).waitFor();
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).first().click();
}

async function openNewEditor(page: Page, typeName: string) {
  await pressButton(page, 'Add an entry');
  await pressButton(page, new RegExp(`^${typeName},`));
  await page.getByRole('dialog', {name: typeName}).waitFor();
}

async function saveEntry(page: Page) {
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await page.getByRole('status').waitFor({state: 'detached'});
}

/** A tablet shows the week beside the day. */
async function showWeek(page: Page) {
  const weekControl = page.getByRole('radio', {name: 'Week'});
  if (await weekControl.isVisible()) {
    await weekControl.click();
  }
}

test('day and week', async ({page}) => {
  await openDiary(page, {entries, state: {feedTimers}});
  await captureScreenshot(page, 'diary-day');
  await pressButton(page, /^Feeding/);
  await captureScreenshot(page, 'diary-editor-feed-timer');
  await pressButton(page, 'Close');
  await showWeek(page);
  await captureScreenshot(page, 'diary-week');
});

test('empty diary', async ({page}) => {
  await openDiary(page, {});
  await captureScreenshot(page, 'diary-day-empty');
  await showWeek(page);
  await captureScreenshot(page, 'diary-week-empty');
});

test('unreadable month', async ({page}) => {
  const entryWithoutId = buildFeedEntry({id: undefined, startAt: '2026-11-20T10:00'});
  await openDiary(page, {entries: [entryWithoutId, ...entries]});
  await pressButton(page, 'Previous day');
  await captureScreenshot(page, 'diary-day-unreadable');
});

test('future entry', async ({page}) => {
  await openDiary(page, {entries: [...entries, buildFeedEntry({startAt: '2027-01-20T10:00'})]});
  await captureScreenshot(page, 'diary-day-future-entry');
});

test('quick logging', async ({page}) => {
  await openDiary(page);
  await pressButton(page, 'Add an entry');
  await captureScreenshot(page, 'diary-quick-add');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log a feed');
  await captureScreenshot(page, 'diary-quick-feed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log a diaper');
  await captureScreenshot(page, 'diary-quick-diaper');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start sleep');
  await captureScreenshot(page, 'diary-quick-undo');
});

test('sleep editor', async ({page}) => {
  await openDiary(page);
  await openNewEditor(page, 'Sleep');
  await captureScreenshot(page, 'diary-editor-sleep');
  await page.getByRole('radio', {name: '15 min'}).click();
  await pressButton(page, 'Start timer');
  await page.getByRole('button', {name: 'Stop timer'}).waitFor();
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureScreenshot(page, 'diary-editor-sleep-running');
});

test('overlong sleep', async ({page}) => {
  await openDiary(page, {entries: [buildSleepEntry({startAt: '2027-01-13T08:20'})]});
  await captureScreenshot(page, 'diary-day-overlong');
  await pressButton(page, 'Set end');
  await captureScreenshot(page, 'diary-editor-sleep-overlong');
});

test('feed editor', async ({page}) => {
  await openDiary(page);
  await pressButton(page, /Breast feed, Both/);
  await pressButton(page, /^End,/);
  await answerDatePicker(page, '2027-01-14T01:13');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'diary-editor-feed-error');
  await pressButton(page, 'Delete');
  await captureScreenshot(page, 'diary-editor-delete');
});

test('bottle, diaper and pumping editors', async ({page}) => {
  await openDiary(page);
  await openNewEditor(page, 'Feed');
  await captureScreenshot(page, 'diary-editor-feed');
  await page.getByRole('radio', {name: 'Bottle'}).click();
  await captureScreenshot(page, 'diary-editor-feed-bottle');
  await pressButton(page, 'Close');
  await openNewEditor(page, 'Diaper');
  await captureScreenshot(page, 'diary-editor-diaper');
  await pressButton(page, 'Close');
  await openNewEditor(page, 'Pumping');
  await page.getByRole('textbox', {name: 'Amount'}).fill('110');
  await setControl(page, 'storageFault', 'write fails');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'diary-editor-pumping-save-error');
});

test('solids and medicine editors', async ({page}) => {
  await openDiary(page);
  await openNewEditor(page, 'Solids');
  await page.getByRole('radio', {name: 'Carrot'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('30');
  await captureScreenshot(page, 'diary-editor-solids');
  await saveEntry(page);
  await openNewEditor(page, 'Medicine');
  await page.getByRole('radio', {name: 'Vitamin D'}).click();
  await captureScreenshot(page, 'diary-editor-medicine');
});

test('cry entry, weight and temperature editors', async ({page}) => {
  await openDiary(page);
  await pressButton(page, /Cry check/);
  await captureScreenshot(page, 'diary-editor-cry');
  await pressButton(page, 'Close');
  await openNewEditor(page, 'Weight');
  await captureScreenshot(page, 'diary-editor-weight');
  await pressButton(page, 'Close');
  await openNewEditor(page, 'Temperature');
  await page.getByRole('textbox', {name: 'Temperature'}).fill('38.2');
  await captureScreenshot(page, 'diary-editor-temperature');
});

test('twins with US units', async ({page}) => {
  await openDiary(page, {
    controls: {region: 'US'},
    state: {
      babies: [buildBaby(), buildBaby({id: 'baby-2', name: 'Noah'})],
      settings: {units: 'imperial'},
    },
    entries: [
      ...sampleEntries,
      buildWeightEntry({startAt: '2027-01-14T14:15'}),
      buildTemperatureEntry({startAt: '2027-01-14T14:10', celsius: 38.2}),
      buildPumpingEntry({startAt: '2027-01-14T14:05'}),
      buildSolidsEntry({
        startAt: '2027-01-14T14:02',
        amountG: 30,
        note: 'Pulled a face at first, then asked for more',
      }),
    ],
  });
  await captureScreenshot(page, 'diary-day-twins');
  await pressButton(page, /Weight/);
  await page.getByRole('textbox', {name: 'Pounds'}).fill('120');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'diary-editor-weight-imperial');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');
  await showWeek(page);
  await captureScreenshot(page, 'diary-week-twins');
});
