import argon2 from 'argon2';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.js';
import { ApiError } from '../http/ApiError.js';
import { users } from './tables.js';

// OWASP's Argon2id parameters: 19 MiB and two passes.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export type Credentials = { email: string; password: string };

export const hashPassword = (password: string): Promise<string> => argon2.hash(password, ARGON2_OPTIONS);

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

/** Returns the user's id. An unknown email gives the same error, in the same time, as a wrong password. */
export async function verifyCredentials(
  database: Queryable,
  { email, password }: Credentials,
): Promise<string> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user) await hashPassword(password);
  else if (await argon2.verify(user.passwordHash, password)) return user.id;
  throw new ApiError(401, 'wrong_password', 'wrong password');
}
