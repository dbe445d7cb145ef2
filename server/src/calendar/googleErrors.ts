import { z } from 'zod';
import { type CalendarFailure, CalendarSourceError } from './CalendarSource.js';

/** The OAuth endpoints put a code in `error`, and the Calendar API puts a list of reasons there. */
const errorBodySchema = z.object({
  error: z.union([
    z.string(),
    z
      .object({ errors: z.array(z.object({ reason: z.string() })) })
      .transform(({ errors }) => errors[0]?.reason),
  ]),
});

const clientErrorSchema = z.object({ response: z.object({ status: z.number(), data: z.unknown() }) });

const RATE_LIMIT_REASONS = new Set<string | undefined>(['rateLimitExceeded', 'userRateLimitExceeded']);

/**
 * Any other error is `unavailable`. That includes a 401, because a retry gets a new access token, and
 * fails with `invalid_grant` if the user has revoked access.
 */
const FAILURES_BY_REASON = new Map<string | undefined, CalendarFailure>([
  ['invalid_grant', 'invalid_grant'],
  ['insufficientPermissions', 'scope_missing'],
]);

/** Returns `undefined` for a timeout or a network failure. */
function getErrorResponse(error: unknown): { status: number; reason?: string } | undefined {
  const response = clientErrorSchema.safeParse(error).data?.response;
  return (
    response && { status: response.status, reason: errorBodySchema.safeParse(response.data).data?.error }
  );
}

export function isRetryableError(error: unknown): boolean {
  const response = getErrorResponse(error);
  if (!response) return false;
  return response.status === 429 || response.status >= 500 || RATE_LIMIT_REASONS.has(response.reason);
}

export function isNotFoundError(error: unknown): boolean {
  const status = getErrorResponse(error)?.status;
  return status === 404 || status === 410;
}

/** The client's error holds the request's tokens, so it is not kept as the cause. */
export function toCalendarSourceError(error: unknown): CalendarSourceError {
  if (error instanceof CalendarSourceError) return error;
  const response = getErrorResponse(error);
  if (!response) return new CalendarSourceError('unavailable', 'no_response');
  const failure = FAILURES_BY_REASON.get(response.reason) ?? 'unavailable';
  return new CalendarSourceError(failure, `${response.status} ${response.reason ?? 'unknown'}`);
}
