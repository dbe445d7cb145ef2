import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { createToken, hashToken } from '../crypto/tokens.js';
import type { Queryable } from '../database/database.js';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { ApiError } from '../http/ApiError.js';
import { deletedAccountTokens, sessions } from './tables.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export type Session = typeof sessions.$inferSelect;

const getExpiryTime = () => new Date(Date.now() + SESSION_LIFETIME_MS);

const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or expired');

/** The app erases its copy of the account on this error. */
export const createAccountDeletedError = () =>
  new ApiError(401, 'account_deleted', 'The account of the bearer token was deleted');

const selectSession = definePreparedQuery('select_session', (database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

const isDeletedAccountToken = async (database: Queryable, tokenHash: string) =>
  (await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, ownerId: string): Promise<string> {
  const token = createToken();
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), ownerId, expiresAt: getExpiryTime() });
  return token;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Returns the session of the request's bearer token, and extends its expiry at most once a day. */
export async function authenticateRequest(database: Queryable, request: Request): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();

  const tokenHash = hashToken(token);
  const [session] = await selectSession(database, { tokenHash });
  if (!session && (await isDeletedAccountToken(database, tokenHash))) throw createAccountDeletedError();
  if (!session || session.expiresAt.getTime() <= Date.now()) throw createUnauthorizedError();

  const expiresAt = getExpiryTime();
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session;
}
