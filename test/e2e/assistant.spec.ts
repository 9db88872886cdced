import {expect, test} from '@playwright/test';
import {askQuestion, openAssistant} from '../browser/assistantPage';

test('gets an answer through the Django server', async ({page}) => {
  await openAssistant(page, {state: {settings: {assistantConsentAt: null}}});
  await page.getByRole('button', {name: 'Agree and continue'}).click();

  await askQuestion(page, 'Is Mila sleeping enough?');

  await expect(page.getByText('This is a canned reply')).toBeVisible();
});

test('an answer about a symptom includes the doctor advice', async ({page}) => {
  await openAssistant(page, {entries: []});

  await askQuestion(page, 'She is burning up');

  await expect(page.getByText('If your baby seems unwell')).toBeVisible();
});

test('a question that failed offline is answered on retry', async ({page, context}) => {
  await openAssistant(page);
  await context.setOffline(true);
  await askQuestion(page, 'How often should she feed?');
  await page.getByText('No connection').waitFor();
  await context.setOffline(false);

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText('every 2 to 3 hours')).toBeVisible();
});
