import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { APPLE_ORIGIN } from '../src/auth/appleClient.js';
import type { AppleConfig } from '../src/auth/authConfig.js';
import { hashToken } from '../src/crypto/tokens.js';

const SIGNING_KEY_ID = 'local';
const TOKEN_LIFETIME_SECONDS = 600;

const createErrorResponse = (error: string) => Response.json({ error }, { status: 400 });

/** Stands in for Apple's key, token and revocation endpoints, in this process and with keys of its own. */
export class LocalAppleServer {
  private readonly signingKeys = generateKeyPair('RS256');
  private readonly clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly identityTokensByCode = new Map<string, string>();

  readonly activeRefreshTokens = new Set<string>();
  readonly config: AppleConfig = {
    APPLE_BUNDLE_ID: 'app.kitcall',
    APPLE_TEAM_ID: 'LOCALTEAM',
    APPLE_KEY_ID: 'LOCALKEY',
    APPLE_PRIVATE_KEY: this.clientKeys.privateKey,
  };
  isUnreachable = false;

  /** Returns what the app posts after Apple's sheet. `claims` replace those of a valid token. */
  async createCredential(claims: JWTPayload) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await new SignJWT({
      iss: APPLE_ORIGIN,
      aud: this.config.APPLE_BUNDLE_ID,
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      nonce: hashToken(nonce),
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign((await this.signingKeys).privateKey);
    this.identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, nonce };
  }

  readonly fetch: typeof fetch = async (url, options) => {
    if (this.isUnreachable) throw new TypeError('fetch failed');
    const request = new Request(url, options);
    if (request.url === `${APPLE_ORIGIN}/auth/keys`) return this.listKeys();

    const form = Object.fromEntries(new URLSearchParams(await request.text()));
    if (!(await this.isClientValid(form))) return createErrorResponse('invalid_client');
    if (request.url === `${APPLE_ORIGIN}/auth/token`) return this.exchangeCode(form);
    if (request.url !== `${APPLE_ORIGIN}/auth/revoke`) return new Response(null, { status: 404 });
    this.activeRefreshTokens.delete(form.token ?? '');
    return new Response();
  };

  private async listKeys(): Promise<Response> {
    const key = await exportJWK((await this.signingKeys).publicKey);
    return Response.json({ keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] });
  }

  private isClientValid({ client_id, client_secret = '' }: Record<string, string>): Promise<boolean> {
    const { APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID } = this.config;
    const expectedClaims = { issuer: APPLE_TEAM_ID, subject: APPLE_BUNDLE_ID, audience: APPLE_ORIGIN };
    return jwtVerify(client_secret, this.clientKeys.publicKey, expectedClaims).then(
      ({ protectedHeader }) => client_id === APPLE_BUNDLE_ID && protectedHeader.kid === APPLE_KEY_ID,
      () => false,
    );
  }

  private exchangeCode({ grant_type, code = '' }: Record<string, string>): Response {
    if (grant_type !== 'authorization_code') return createErrorResponse('unsupported_grant_type');
    const identityToken = this.identityTokensByCode.get(code);
    if (!this.identityTokensByCode.delete(code)) return createErrorResponse('invalid_grant');
    const refreshToken = randomUUID();
    this.activeRefreshTokens.add(refreshToken);
    return Response.json({ id_token: identityToken, refresh_token: refreshToken });
  }
}
