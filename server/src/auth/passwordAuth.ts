import argon2 from 'argon2';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Database, Queryable } from '../database/database.js';
import { runTransaction } from '../database/runTransaction.js';
import { ApiError } from '../http/ApiError.js';
import type { Session } from './sessions.js';
import { passwordResetCodes, sessions, users } from './tables.js';
import { type AuthResponse, lockUser, signIn } from './users.js';

// OWASP's Argon2id parameters: 19 MiB and two passes.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export type Credentials = { email: string; password: string };

// Keyboards differ in whether they type an accented letter as one code point or two.
const normalizePassword = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  argon2.hash(normalizePassword(password), ARGON2_OPTIONS);

/** Takes the same time whether or not there is a `passwordHash`. */
async function isPasswordCorrect(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

const createWrongPasswordError = (status: 401 | 403) =>
  new ApiError(status, 'wrong_password', 'wrong password');

export const isPasswordUserWithEmail = (email: string) =>
  and(eq(users.email, email), isNotNull(users.passwordHash));

/** Returns the new user's id. */
export async function createPasswordUser(
  database: Queryable,
  { email, password }: Credentials,
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw new ApiError(409, 'email_taken', 'email: an account with this address exists');
  return user.id;
}

/** Returns the user's row. An unknown email gives the same error as a wrong password. */
export async function verifyCredentials(database: Queryable, { email, password }: Credentials) {
  const [user] = await database.select().from(users).where(isPasswordUserWithEmail(email));
  const isCorrect = await isPasswordCorrect(password, user?.passwordHash);
  if (!user || !isCorrect) throw createWrongPasswordError(401);
  return user;
}

export async function signInWithPassword(
  database: Database,
  credentials: Credentials,
): Promise<AuthResponse> {
  const { id, passwordHash } = await verifyCredentials(database, credentials);
  return runTransaction(database, async (transaction) => {
    // Verification holds no lock, so the password may have been changed or the account deleted since.
    const user = await lockUser(transaction, id);
    if (user?.passwordHash !== passwordHash) throw createWrongPasswordError(401);
    return signIn(transaction, id);
  });
}

/** Also deletes the user's reset codes and every session except `keptTokenHash`. Needs the user's lock. */
export async function replacePassword(
  transaction: Queryable,
  userId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await transaction.delete(passwordResetCodes).where(eq(passwordResetCodes.ownerId, userId));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.ownerId, userId), ne(sessions.tokenHash, keptTokenHash)));
}

export async function changePassword(
  database: Database,
  { ownerId, tokenHash }: Session,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const [user] = await database.select().from(users).where(eq(users.id, ownerId));
  const isCorrect = await isPasswordCorrect(currentPassword, user?.passwordHash);
  if (!user || !isCorrect) throw createWrongPasswordError(403);

  const passwordHash = await hashPassword(newPassword);
  await runTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, ownerId);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createWrongPasswordError(403);
    await replacePassword(transaction, ownerId, passwordHash, tokenHash);
  });
}
