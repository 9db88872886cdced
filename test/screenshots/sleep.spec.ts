import {test, type Page} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, sampleEntries, type OpenOptions} from '../browser/openApp';
import {buildBaby, buildSleepEntry, toInstant} from '../factories';

const reminderOn = {settings: {napReminder: true}};
const runningNap = buildSleepEntry({startAt: '2027-01-14T14:50'});

const STATES: Record<string, OpenOptions> = {
  '1-no-sleep-logged': {},
  '1-stale': {entries: sampleEntries, now: '2027-01-15T09:00'},
  '2-too-early': {entries: sampleEntries, state: reminderOn},
  '2-too-early-no-history': {
    state: {
      babies: [buildBaby({dueDate: '2026-12-20', lastWakeAt: toInstant('2027-01-14T14:20')})],
    },
  },
  '3-window-open': {entries: sampleEntries, state: reminderOn, now: '2027-01-14T15:03'},
  '4-past-window': {entries: sampleEntries, state: reminderOn, now: '2027-01-14T15:52'},
  '5-asleep': {entries: [...sampleEntries, runningNap], now: '2027-01-14T15:14'},
  '5-asleep-no-history': {entries: [runningNap], now: '2027-01-14T15:14'},
  '6-needs-end-time': {entries: [runningNap], now: '2027-01-15T09:00'},
  '7-past-first-year-long-name': {
    now: '2027-01-14T08:50',
    controls: {region: 'US'},
    state: {
      babies: [
        buildBaby({
          name: 'Maximiliana-Josephine',
          birthDate: '2025-12-01',
          lastWakeAt: toInstant('2027-01-14T08:38'),
        }),
      ],
    },
  },
};

async function openSleepTab(page: Page, options: OpenOptions) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'Sleep'}).click();
  await page.getByRole('switch', {name: 'Remind me'}).waitFor();
}

for (const [name, options] of Object.entries(STATES)) {
  test(`sleep tab: ${name}`, async ({page}) => {
    await openSleepTab(page, options);
    await captureScreenshot(page, `sleep-${name}`);
  });
}

for (const notificationState of ['denied', 'no exact alarms', 'scheduling fails']) {
  test(`reminder: ${notificationState}`, async ({page}) => {
    await openSleepTab(page, {entries: sampleEntries, controls: {notificationState}});
    await page.getByRole('switch', {name: 'Remind me'}).click();
    await page.getByRole('button', {name: /Open settings|Retry/}).waitFor();
    await page.getByText('Sleep today').scrollIntoViewIfNeeded();
    await captureScreenshot(page, `sleep-8-reminder-${notificationState.replaceAll(' ', '-')}`);
  });
}
