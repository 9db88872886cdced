import {type Page, test} from '@playwright/test';
import {captureScreenshot} from '../browser/captureScreenshot';
import {openApp, type OpenOptions, setControl} from '../browser/openApp';

async function openPaywall(page: Page, options?: OpenOptions) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Hushlet Premium'}).click();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', {name}).click();
}

async function captureState(page: Page, expectedText: string, name: string) {
  await page.getByText(expectedText).waitFor();
  await captureScreenshot(page, `premium-${name}`);
}

test('starting a trial', async ({page}) => {
  await openPaywall(page);
  await captureState(page, 'Start 3-day free trial', 'offer');

  await pressButton(page, 'Start 3-day free trial');
  await captureState(page, 'Free trial ends', 'trial-started');

  await pressButton(page, 'Continue');
  await captureState(page, 'Your subscription', 'card-active');
});

test('card with a trial', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'More'}).click();
  await captureState(page, 'Try 3 days free', 'card');
});

test('no trial and no cry checks left', async ({page}) => {
  await openPaywall(page, {
    state: {cryUsage: {date: '2027-01-14', checkCount: 3}},
    controls: {subscription: 'expired'},
  });
  await page.getByRole('radio', {name: 'Yearly'}).click();
  await captureState(page, 'Subscribe for $39.99 a year', 'offer-no-trial');
});

test('loading', async ({page}) => {
  await openPaywall(page, {controls: {storeConnection: 'slow'}});
  await captureState(page, 'Loading prices', 'loading');
});

test('purchasing', async ({page}) => {
  await openPaywall(page);
  await setControl(page, 'storeConnection', 'slow');
  await pressButton(page, 'Start 3-day free trial');
  await captureState(page, 'Waiting for the store', 'purchasing');
});

test('unsuccessful requests', async ({page}) => {
  await openPaywall(page, {controls: {purchaseOutcome: 'fail'}});
  await pressButton(page, 'Start 3-day free trial');
  await captureState(page, "The purchase didn't go through", 'failed');

  await pressButton(page, 'Restore purchases');
  await captureState(page, 'Nothing to restore', 'nothing-to-restore');

  await setControl(page, 'purchaseOutcome', 'pending');
  await pressButton(page, 'Start 3-day free trial');
  await captureState(page, 'Your payment is pending', 'pending');
});

test('store unreachable', async ({page}) => {
  await openPaywall(page, {controls: {storeConnection: 'unreachable'}});
  await captureState(page, "We can't reach the store", 'unreachable');
});

test('active subscription', async ({page}) => {
  await openPaywall(page, {controls: {subscription: 'yearly'}});
  await captureState(page, 'Manage subscription', 'active');
});
