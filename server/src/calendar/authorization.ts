import { createHash } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { createToken, hashToken } from '../crypto/tokens.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { requireCalendarSource, requireGrantFailure } from './calendarErrors.js';
import { saveLink } from './calendarLinks.js';
import { calendarLinkStates } from './tables.js';

const STATE_LIFETIME_MS = 10 * 60 * 1000;

const getVerifierContext = (ownerId: string) => `calendar-code-verifier:${ownerId}`;

/** Stores a `state` with its PKCE verifier, and returns the address of the consent page. */
export async function startAuthorization(
  dependencies: Dependencies,
  ownerId: string,
  redirectUri: string,
): Promise<string> {
  const source = requireCalendarSource(dependencies);
  const state = createToken();
  const codeVerifier = createToken();
  const columns = {
    stateHash: hashToken(state),
    encryptedCodeVerifier: dependencies.cipher.encrypt(codeVerifier, getVerifierContext(ownerId)),
    expiresAt: new Date(Date.now() + STATE_LIFETIME_MS),
  };
  await dependencies.database
    .insert(calendarLinkStates)
    .values({ ownerId, ...columns })
    .onConflictDoUpdate({ target: calendarLinkStates.ownerId, set: columns });

  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return source.createAuthorizationUrl({ state, codeChallenge, redirectUri });
}

/** Deletes the owner's `state` and returns its verifier, in one statement so that it works only once. */
async function consumeState({ database, cipher }: Dependencies, ownerId: string, state: string) {
  const [row] = await database
    .delete(calendarLinkStates)
    .where(
      and(
        eq(calendarLinkStates.ownerId, ownerId),
        eq(calendarLinkStates.stateHash, hashToken(state)),
        gt(calendarLinkStates.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!row) throw new ApiError(409, 'calendar_authorization_invalid', 'state: is unknown, used or expired');
  return cipher.decrypt(row.encryptedCodeVerifier, getVerifierContext(ownerId));
}

export async function completeAuthorization(
  dependencies: Dependencies,
  ownerId: string,
  { code, state, redirectUri }: { code: string; state: string; redirectUri: string },
): Promise<void> {
  const source = requireCalendarSource(dependencies);
  const codeVerifier = await consumeState(dependencies, ownerId, state);
  const refreshToken = await source
    .exchangeCode({ code, codeVerifier, redirectUri })
    .catch((error: unknown) => {
      throw requireGrantFailure(dependencies, error) === 'scope_missing'
        ? new ApiError(403, 'calendar_scope_missing', 'The user did not grant access to calendar events')
        : new ApiError(409, 'calendar_authorization_invalid', 'code: is unknown, used or expired');
    });
  await saveLink(dependencies, ownerId, refreshToken);
}
