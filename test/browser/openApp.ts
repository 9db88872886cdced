import type {Page} from '@playwright/test';
import {getControlStorageKey} from '../../dev/controls/createControl';
import {buildSampleEntries} from '../../dev/sampleData/buildSampleEntries';
import {PENDING_SEED_KEY} from '../../dev/sampleData/seedStorage';
import {buildSeed, type SeedOptions} from '../buildSeed';
import {BABY_ID, DEFAULT_NOW} from '../factories';

export type OpenOptions = SeedOptions & {
  now?: string;
  /** Values of the control panel, by control name. */
  controls?: Record<string, string>;
};

export const sampleEntries = buildSampleEntries(BABY_ID, new Date(DEFAULT_NOW), 28);

function getSafeAreaInsets(viewportWidth: number) {
  if (viewportWidth < 390) {
    return {top: 24, bottom: 0};
  }
  return viewportWidth < 720 ? {top: 47, bottom: 30} : {top: 24, bottom: 20};
}

/** Opens the preview with seeded storage, a device's safe area and a clock that runs from `now`. */
export async function openApp(
  page: Page,
  {now = DEFAULT_NOW, controls = {}, ...seedOptions}: OpenOptions = {},
) {
  const storageItems = [
    [PENDING_SEED_KEY, JSON.stringify(buildSeed(seedOptions))],
    ...Object.entries(controls).map(([name, value]) => [getControlStorageKey(name), value]),
  ];
  // Any file of the preview gives access to its origin's localStorage.
  await page.goto('/preview.css');
  await page.evaluate(
    items => items.forEach(([key, value]) => localStorage.setItem(key, value)),
    storageItems,
  );

  await page.clock.setSystemTime(new Date(now));
  await page.goto('/');
  // react-native-safe-area-context measures the padding of a hidden element.
  const {top, bottom} = getSafeAreaInsets(page.viewportSize()!.width);
  await page.addStyleTag({
    content: `[style*="safe-area-inset"] {padding: ${top}px 0 ${bottom}px !important}`,
  });
}

/** Changes a value of the control panel while the app runs. */
export async function setControl(page: Page, name: string, value: string) {
  const panel = page.locator('.control-panel');
  await panel.evaluate(element => element.setAttribute('open', ''));
  await panel.locator(`select[name="${name}"]`).selectOption(value);
  await panel.evaluate(element => element.removeAttribute('open'));
}

/** Answers the open date picker with `yyyy-MM-dd`, `HH:mm` or `yyyy-MM-ddTHH:mm`. */
export async function answerDatePicker(page: Page, value: string) {
  await page.locator('.date-input').fill(value);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
}
