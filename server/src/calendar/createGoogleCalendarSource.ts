import type { CodeChallengeMethod, OAuth2Client, OAuth2ClientOptions } from 'google-auth-library';
import { type CalendarSource, CalendarSourceError } from './CalendarSource.js';
import { isRetryableError, toCalendarSourceError } from './googleErrors.js';
import { findGoogleEvents, listGoogleEvents } from './googleEvents.js';

export const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.readonly';

/** Below the app's request timeout, so that the app can tell a slow Google from no network. */
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;

type Options = {
  clientId: string;
  clientSecret: string;
  /** The limit for one whole operation, with its token refresh, pages and retries. */
  timeoutMs?: number;
  /** Replace Google's addresses. */
  oauthEndpoints?: OAuth2ClientOptions['endpoints'];
  apiRootUrl?: string;
};

async function createCalendarClient(auth: OAuth2Client, refreshToken: string, rootUrl: string | undefined) {
  const { calendar } = await import('@googleapis/calendar');
  auth.setCredentials({ refresh_token: refreshToken });
  // Refreshing first keeps a 404 from the token endpoint from being read as a missing event.
  await auth.getAccessToken();
  return calendar({
    version: 'v3',
    auth,
    rootUrl,
    retryConfig: {
      // The default rule does not retry a 403, which is how Google reports most rate limits.
      shouldRetry: (error) =>
        isRetryableError(error) && (error.config.retryConfig?.currentRetryAttempt ?? 0) < MAX_RETRY_COUNT,
    },
  });
}

/** Google's client libraries are large, so they are imported on first use. */
export function createGoogleCalendarSource({
  clientId,
  clientSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  oauthEndpoints,
  apiRootUrl,
}: Options): CalendarSource {
  /** A client holds one user's credentials and one deadline, so each operation gets its own. */
  async function runOperation<Result>(operation: (auth: OAuth2Client) => Promise<Result>): Promise<Result> {
    const { OAuth2Client } = await import('google-auth-library');
    const transporterOptions = { signal: AbortSignal.timeout(timeoutMs) };
    const auth = new OAuth2Client({ clientId, clientSecret, endpoints: oauthEndpoints, transporterOptions });
    return operation(auth).catch((error: unknown) => {
      throw toCalendarSourceError(error);
    });
  }

  return {
    createAuthorizationUrl: ({ state, codeChallenge, redirectUri }) =>
      runOperation(async (auth) =>
        auth.generateAuthUrl({
          scope: CALENDAR_SCOPE,
          // Google issues a refresh token on every authorization only with both of these.
          access_type: 'offline',
          prompt: 'consent',
          state,
          code_challenge: codeChallenge,
          code_challenge_method: 'S256' as CodeChallengeMethod,
          redirect_uri: redirectUri,
        }),
      ),

    exchangeCode: ({ code, codeVerifier, redirectUri }) =>
      runOperation(async (auth) => {
        const { tokens } = await auth.getToken({ code, codeVerifier, redirect_uri: redirectUri });
        if (!tokens.scope?.split(' ').includes(CALENDAR_SCOPE))
          throw new CalendarSourceError('scope_missing', 'scope_not_granted');
        if (!tokens.refresh_token) throw new CalendarSourceError('unavailable', 'no_refresh_token');
        return tokens.refresh_token;
      }),

    revokeToken: (refreshToken) =>
      runOperation(async (auth) => {
        await auth.revokeToken(refreshToken);
      }),

    listEvents: (refreshToken, interval) =>
      runOperation(async (auth) =>
        listGoogleEvents(await createCalendarClient(auth, refreshToken, apiRootUrl), interval),
      ),

    findEvents: (refreshToken, eventIds) =>
      runOperation(async (auth) =>
        findGoogleEvents(await createCalendarClient(auth, refreshToken, apiRootUrl), eventIds),
      ),
  };
}
