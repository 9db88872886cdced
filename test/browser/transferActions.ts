import type {Page} from '@playwright/test';

export async function openTransferScreen(page: Page) {
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Import and backup'}).click();
}

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function chooseFile(page: Page, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /^Choose a/}).click();
  await (
    await fileChooser
  ).setFiles({name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
}
