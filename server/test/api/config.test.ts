import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { loadAuthConfig } from '../../src/auth/authConfig.js';
import { loadConfig } from '../../src/config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://user:secret@127.0.0.1/kitcall',
  ENCRYPTION_KEY: 'ab'.repeat(32),
};
const APPLE_IDS = { APPLE_BUNDLE_ID: 'app.kitcall', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

it('has defaults for everything but the database and the key', () => {
  expect(loadConfig(REQUIRED)).toEqual({
    ...REQUIRED,
    PORT: 3000,
    LOG_LEVEL: 'info',
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL must be .*; ENCRYPTION_KEY is required/);
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...REQUIRED, PORT: '' }).PORT).toBe(3000);
});

it('does not repeat an invalid secret in the error', () => {
  expect(() => loadConfig({ ...REQUIRED, ENCRYPTION_KEY: 'short-secret' })).toThrow(
    /^Invalid configuration: ENCRYPTION_KEY must be 64 hexadecimal digits$/,
  );
});

it('turns mail and Apple off, and limits rates, by default', () => {
  expect(loadAuthConfig({})).toEqual({
    mail: null,
    apple: null,
    rateLimits: {
      RATE_LIMIT_WRONG_PASSWORDS: 10,
      RATE_LIMIT_SIGN_INS: 300,
      RATE_LIMIT_SIGN_UPS: 60,
      RATE_LIMIT_RESET_REQUESTS: 30,
    },
  });
});

it.each([
  [{ SMTP_URL: 'smtp://127.0.0.1' }, /MAIL_FROM is required/],
  [{ SMTP_URL: 'https://127.0.0.1', MAIL_FROM: 'mail@example.com' }, /SMTP_URL must be an smtp/],
  [APPLE_IDS, /APPLE_PRIVATE_KEY is required/],
  [{ ...APPLE_IDS, APPLE_PRIVATE_KEY: 'not a key' }, /APPLE_PRIVATE_KEY must be the PEM text/],
  [{ RATE_LIMIT_SIGN_UPS: '0' }, /RATE_LIMIT_SIGN_UPS/],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => loadAuthConfig(environment)).toThrow(expectedMessage);
});

it('reads an Apple key whose line breaks are escaped', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const APPLE_PRIVATE_KEY = privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .toString()
    .replaceAll('\n', '\\n');

  const { apple } = loadAuthConfig({ ...APPLE_IDS, APPLE_PRIVATE_KEY });

  expect(apple.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});
