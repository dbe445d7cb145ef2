import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { press } from './app';

/** Presses a button that opens the file picker, and picks a file with `content`. */
export async function chooseCsvFile(page: Page, content: string | Buffer, buttonName = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles({ name: 'studio-gear.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses a button that shares a file. The browser's stand-in for the share sheet is a download. */
export async function readSharedFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return readFile(await download.path());
}
