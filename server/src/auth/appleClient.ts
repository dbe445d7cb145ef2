import { createRemoteJWKSet, customFetch, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleConfig } from './authConfig.js';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 60;

/** The failures of `jwtVerify` that the token causes. Any other means that Apple's keys could not be read. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});
const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** Apple's refusal of a request. `code` is its OAuth error code, which is safe to log. */
class AppleRequestError extends Error {
  constructor(readonly code: string) {
    super(`Apple refused the request with ${code}`);
  }
}

export type AppleIdentity = { subject: string; nonce: string | undefined; verifiedEmail: string | null };

/** Each method throws if Apple is unreachable or refuses the server's own credentials. */
export type AppleClient = {
  /** Returns `null` for a wrong signature, issuer or audience, and for an expired token. */
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity | null>;
  /** Returns `null` for a code that is unknown, used or expired. */
  exchangeCode(authorizationCode: string): Promise<{ identityToken: string; refreshToken: string } | null>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
};

export function createAppleClient(config: AppleConfig, sendRequest: typeof fetch): AppleClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN), { [customFetch]: sendRequest });

  const createClientSecret = () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(config.APPLE_PRIVATE_KEY);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: config.APPLE_BUNDLE_ID, client_secret: await createClientSecret() };
    const response = await sendRequest(new URL(path, APPLE_ORIGIN), {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new AppleRequestError(errorResponseSchema.parse(await response.json()).error);
  }

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ['RS256'],
          issuer: APPLE_ORIGIN,
          audience: config.APPLE_BUNDLE_ID,
          requiredClaims: ['sub', 'exp'],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        const { sub, nonce, email, email_verified } = claimsSchema.parse(payload);
        return { subject: sub, nonce, verifiedEmail: email && email_verified ? email : null };
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },

    async exchangeCode(code) {
      try {
        const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
        const tokens = tokenResponseSchema.parse(await response.json());
        return { identityToken: tokens.id_token, refreshToken: tokens.refresh_token };
      } catch (error) {
        if (error instanceof AppleRequestError && error.code === 'invalid_grant') return null;
        throw error;
      }
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
