import {test} from '@playwright/test';
import {askQuestion, openAssistant} from '../browser/assistantPage';
import {captureScreenshot} from '../browser/captureScreenshot';
import {setControl} from '../browser/openApp';
import {buildChatMessage} from '../factories';

const chat = [
  buildChatMessage(),
  buildChatMessage({
    role: 'assistant',
    text: 'She averaged **14.8 hours a day** over the last six full days. At her age, 14 to 17 hours is usual.\n\nShort naps are common now. If evenings are hard, try starting the last nap a little earlier.',
  }),
];

test('disclosure', async ({page}) => {
  await openAssistant(page, {state: {settings: {assistantConsentAt: null}}});
  await page.getByText('Agree and continue').waitFor();
  await captureScreenshot(page, 'assistant-disclosure');
});

test('empty chat and its disclosure', async ({page}) => {
  await openAssistant(page, {entries: []});
  await page.getByText('What is on your mind?').waitFor();
  await captureScreenshot(page, 'assistant-empty');
  await page.getByRole('button', {name: 'What is sent'}).click();
  await captureScreenshot(page, 'assistant-disclosure-empty-diary');
});

test('sending', async ({page}) => {
  // The handler leaves the request pending.
  await page.route('**/assistant', () => {});
  await openAssistant(page, {state: {chat}});
  await askQuestion(page, 'How long should Mila stay awake?');
  await captureScreenshot(page, 'assistant-sending');
});

test('offline', async ({page}) => {
  await openAssistant(page, {state: {chat}, controls: {assistantFault: 'offline'}});
  await askQuestion(page, 'How can I help her settle more easily after night feeds?');
  await captureScreenshot(page, 'assistant-offline');
});

test('emergency phrase with a server error', async ({page}) => {
  await openAssistant(page, {state: {chat}, controls: {assistantFault: 'throttled'}});
  await askQuestion(page, "She won't wake up properly");
  await captureScreenshot(page, 'assistant-emergency');
});

test('question over the length limit', async ({page}) => {
  await openAssistant(page, {state: {chat}});
  await page.getByLabel('Your question').fill('She woke again at two. '.repeat(90));
  await captureScreenshot(page, 'assistant-too-long');
});

test('locked with history', async ({page}) => {
  await openAssistant(page, {state: {chat}, controls: {subscription: 'expired'}});
  await page.getByText('Asking a question needs Premium').waitFor();
  await captureScreenshot(page, 'assistant-locked');
});

test('locked without history', async ({page}) => {
  await openAssistant(page);
  await setControl(page, 'subscription', 'expired');
  await page.getByText('Asking a question needs Premium').waitFor();
  await captureScreenshot(page, 'assistant-locked-empty');
});
