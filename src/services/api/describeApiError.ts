import { ApiError } from './Api';

/** Returns the user's wording for the failures that any request can have. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  if (error.code === 'no_network') return 'No network. Check your connection and try again.';
  if (error.code === 'unauthorized') return "You're signed out. Sign in again first.";
  if (error.status === 429) return 'Too many attempts. Wait a few minutes and try again.';
  return "Kitcall's server isn't answering. Try again in a moment.";
}
