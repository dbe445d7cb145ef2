import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { hashToken } from '../crypto/tokens.js';
import { runTransaction } from '../database/runTransaction.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { AppleClient } from './appleClient.js';
import { users } from './tables.js';
import { type AuthResponse, signIn } from './users.js';

export const appleCredentialSchema = z
  .object({
    identityToken: z.string().min(1).max(8_192),
    authorizationCode: z.string().min(1).max(1_024),
    nonce: z
      .string()
      .min(1)
      .max(256)
      .meta({ description: "Its SHA-256, in hexadecimal, is the token's nonce claim" }),
  })
  .meta({ id: 'AppleCredential' });

type AppleCredential = z.output<typeof appleCredentialSchema>;

const getCipherContext = (appleSubject: string) => `apple:${appleSubject}`;

/** Apple accepts a code once, so requiring one of the same user prevents the replay of an identity token. */
async function verifyCredential(appleClient: AppleClient, credential: AppleCredential) {
  const identity = await appleClient.verifyIdentityToken(credential.identityToken);
  if (identity?.nonce !== hashToken(credential.nonce)) return null;
  const grant = await appleClient.exchangeCode(credential.authorizationCode);
  if (!grant) return null;
  const grantIdentity = await appleClient.verifyIdentityToken(grant.identityToken);
  return grantIdentity?.subject === identity.subject
    ? { ...identity, refreshToken: grant.refreshToken }
    : null;
}

/** Creates the account on its first sign-in. It is never linked to a password account with the same email. */
export async function signInWithApple(
  { appleClient, cipher, database, logger }: Dependencies,
  credential: AppleCredential,
): Promise<AuthResponse> {
  if (!appleClient) throw new ApiError(404, 'not_configured', 'Sign in with Apple needs the APPLE_ settings');
  const identity = await verifyCredential(appleClient, credential).catch((error: unknown) => {
    logger.error({ err: error }, 'Verifying an Apple credential failed');
    throw new ApiError(503, 'apple_unavailable', 'Apple could not verify the credential');
  });
  if (!identity)
    throw new ApiError(
      401,
      'invalid_apple_credential',
      'identityToken, authorizationCode or nonce is invalid',
    );

  const { subject, verifiedEmail, refreshToken } = identity;
  const encryptedAppleRefreshToken = cipher.encrypt(refreshToken, getCipherContext(subject));
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ appleSubject: subject, email: verifiedEmail, encryptedAppleRefreshToken })
      .onConflictDoUpdate({
        target: users.appleSubject,
        set: { encryptedAppleRefreshToken, email: sql`coalesce(${verifiedEmail}, ${users.email})` },
      })
      .returning({ id: users.id });
    if (!user) throw new Error('The upsert of an Apple user returned no row');
    return signIn(transaction, user.id);
  });
}

/** Does nothing for a password account. */
export async function revokeAppleGrant(
  { appleClient, cipher }: Dependencies,
  { appleSubject, encryptedAppleRefreshToken }: typeof users.$inferSelect,
): Promise<void> {
  if (!appleSubject || !encryptedAppleRefreshToken) return;
  await appleClient?.revokeRefreshToken(
    cipher.decrypt(encryptedAppleRefreshToken, getCipherContext(appleSubject)),
  );
}
