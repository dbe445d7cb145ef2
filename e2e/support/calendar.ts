import type { Page } from '@playwright/test';
import { findControl, press } from './app';
import type { TestAccount } from './TestAccount';

/** Links the account through the API. `code` is one of the fake calendar source's. */
export async function linkCalendar(account: TestAccount, code = 'events') {
  const { authorizationUrl } = await account.request('post', '/calendar/authorization');
  const state = new URL(authorizationUrl).searchParams.get('state');
  await account.request('post', '/calendar/link', { body: { code, state } });
}

/** Presses `buttonName`, then the link named `choice` on the consent page that it opens. */
export async function answerConsentPage(page: Page, buttonName: string, choice: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), press(page, buttonName)]);
  // The app closes the popup on this click, so a click that waits for its result would fail.
  await popup
    .getByRole('link', { name: choice, exact: true })
    .evaluate((link) => void setTimeout(() => link.click()));
}

export const openImport = (page: Page) => press(page, 'Import from calendar');

export const findEvent = (page: Page, title: string) =>
  findControl(page, new RegExp(`^${title},`), 'checkbox');
