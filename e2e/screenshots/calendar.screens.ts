import { expect, type Page } from '@playwright/test';
import { buildKit, buildShoot, getTimeFromNow } from '../../test/builders';
import { findControl, findText, press, signIn, typeInto } from '../support/app';
import { answerConsentPage, findEvent, linkCalendar, openImport } from '../support/calendar';
import { captureScreen, test } from '../support/captureScreen';
import { TestAccount } from '../support/TestAccount';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await findText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

function buildImportedShoot(title: string, calendarEventId: string, address: string | null) {
  const snapshot = { start: getTimeFromNow(72), end: getTimeFromNow(74), address };
  return buildShoot({ title, calendarEventId, calendarEventSnapshot: snapshot, ...snapshot });
}

test('choosing events and kits', async ({ page }) => {
  const account = await TestAccount.createDemo();
  await account.push([buildKit({ name: 'Conference and corporate events with two cameras and audio' })]);
  await linkCalendar(account);
  await signIn(page, account);
  await openImport(page);
  await captureWhenVisible(page, 'Select all', 'calendar-events');
  await findEvent(page, 'Smith listing').click();
  await findEvent(page, 'Twilight exteriors').click();
  await press(page, 'Set kit for all selected');
  await captureScreen(page, 'calendar-kit-picker');
  await press(page, /^Real estate/, 'radio');
  await captureScreen(page, 'calendar-selected');
  await press(page, 'Import 2 shoots');
  await openImport(page);
  await captureWhenVisible(page, 'Imported', 'calendar-imported');
  await press(page, /^Kit for Regional/);
  await press(page, /^Conference/, 'radio');
  await captureScreen(page, 'calendar-long-names');
});

test('changed and cancelled events', async ({ page }) => {
  const account = await TestAccount.create([
    buildImportedShoot('Smith listing', 'smithlisting', '21 Oak St'),
    buildImportedShoot('Harbor condo', 'harborcondo', null),
    buildImportedShoot('Orchard campaign', 'orchardcampaign', null),
  ]);
  await linkCalendar(account);
  await signIn(page, account);
  await openImport(page);
  await captureWhenVisible(page, /^Cancelled/, 'calendar-changes');
  await press(page, 'Delete shoot: Harbor condo');
  await captureScreen(page, 'calendar-delete-confirmation');
  await press(page, 'Delete');
  await press(page, 'Kit for Twilight exteriors: No kit');
  await captureScreen(page, 'calendar-kit-picker-empty');
});

test('states without events', async ({ page, context }) => {
  const account = await TestAccount.create();
  await signIn(page, account);
  await openImport(page);
  await captureWhenVisible(page, 'Connect your calendar', 'calendar-not-linked');
  await answerConsentPage(page, 'Connect Google Calendar', 'Continue without calendar access');
  await captureWhenVisible(page, /needs to view your events/, 'calendar-scope-missing');
  await answerConsentPage(page, 'Connect Google Calendar', 'Allow, then revoke access');
  await captureWhenVisible(page, 'Calendar access ended', 'calendar-revoked');
  await answerConsentPage(page, 'Reconnect', 'Allow, then be unavailable');
  await captureWhenVisible(page, /^Google is slow/, 'calendar-unavailable');
  await linkCalendar(account, 'empty');
  await context.setOffline(true);
  await press(page, 'Try again');
  await captureWhenVisible(page, 'Needs connection', 'calendar-offline');
  await context.setOffline(false);
  await captureWhenVisible(page, 'No events', 'calendar-empty');
  await press(page, 'Back');
  await page.route('**/calendar/events', () => undefined);
  await openImport(page);
  await captureWhenVisible(page, 'Reading your calendar', 'calendar-loading');
});

test('the Settings section', async ({ page }) => {
  await signIn(page, await TestAccount.create());
  await press(page, 'Settings', 'tab');
  await answerConsentPage(page, 'Connect Google Calendar', 'Continue without calendar access');
  await captureWhenVisible(page, /needs to view your events/, 'calendar-settings-error');
  await answerConsentPage(page, 'Connect Google Calendar', 'Allow');
  await captureWhenVisible(page, 'Connected', 'calendar-settings-connected');
  await press(page, 'Disconnect Google Calendar');
  await captureScreen(page, 'calendar-disconnect-confirmation');
});

test('a server without Google credentials', async ({ page }) => {
  const error = { code: 'calendar_not_configured', message: 'This server has no Google credentials' };
  await page.route('**/calendar/events', (route) => route.fulfill({ status: 501, json: { error } }));
  await page.route('**/calendar/status', (route) => route.fulfill({ json: { isConfigured: false } }));
  await signIn(page, await TestAccount.create());
  await openImport(page);
  await captureWhenVisible(page, "Import isn't available", 'calendar-not-configured');
  await press(page, 'Back');
  await press(page, 'Settings', 'tab');
  await captureWhenVisible(page, /isn't set up/, 'calendar-settings-not-configured');
});

test('an account that continues offline after its session ended', async ({ page }) => {
  const account = await TestAccount.create();
  const error = { code: 'unauthorized', message: 'The bearer token is missing, unknown or expired' };
  await signIn(page, account);
  await page.route('**/calendar/events', (route) => route.fulfill({ status: 401, json: { error } }));
  await openImport(page);
  await expect(findControl(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(true);
  await typeInto(page, 'Password', account.credentials.password);
  await press(page, 'Sign in');
  await press(page, 'Continue offline');
  await openImport(page);
  await captureWhenVisible(page, 'Sign in to import', 'calendar-signed-out');
});
