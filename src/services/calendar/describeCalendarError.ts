import { ApiError } from '../api/Api';
import { describeApiError } from '../api/describeApiError';

export const NOT_CONFIGURED_MESSAGE = "This Kitcall server isn't set up for Google Calendar.";

const MESSAGES_BY_CODE: Record<string, string> = {
  calendar_not_configured: NOT_CONFIGURED_MESSAGE,
  calendar_unavailable: 'Google is slow or refusing requests. Try again in a moment.',
  calendar_scope_missing: 'Kitcall needs to view your events. Connect again and leave that box ticked.',
  calendar_authorization_invalid: 'That Google sign-in has expired. Connect again.',
  unauthorized: 'Sign in to Kitcall again to use your calendar.',
};

export const describeCalendarError = (error: unknown): string =>
  (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || describeApiError(error);
