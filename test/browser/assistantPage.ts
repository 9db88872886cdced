import type {Page} from '@playwright/test';
import {SERVER_PORT_KEY} from '../../dev/serverPort';
import {CONSENT_SETTINGS} from '../factories';
import {djangoPort} from './djangoServer';
import {openApp, type OpenOptions, sampleEntries} from './openApp';

/** Opens the assistant of a subscriber who has agreed to the disclosure, unless `options` differ. */
export async function openAssistant(page: Page, {state, controls, ...options}: OpenOptions = {}) {
  await page.addInitScript(
    ([key, port]) => localStorage.setItem(key, port),
    [SERVER_PORT_KEY, String(djangoPort)],
  );
  await openApp(page, {
    entries: sampleEntries,
    state: {settings: CONSENT_SETTINGS, ...state},
    controls: {subscription: 'yearly', ...controls},
    ...options,
  });
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Assistant/}).click();
}

export async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}
