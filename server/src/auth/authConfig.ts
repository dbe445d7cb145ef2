import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config.js';

const createLimitSchema = (defaultLimit: number) => z.coerce.number().int().min(1).default(defaultLimit);

// The limits for one address allow for a studio or a carrier's NAT, where many users share it.
const rateLimitSchema = z.object({
  RATE_LIMIT_WRONG_PASSWORDS: createLimitSchema(10),
  RATE_LIMIT_SIGN_INS: createLimitSchema(300),
  RATE_LIMIT_SIGN_UPS: createLimitSchema(60),
  RATE_LIMIT_RESET_REQUESTS: createLimitSchema(30),
});

const mailSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required with SMTP_URL').includes('@', 'must contain an email address'),
});

const appleSettingSchema = z.string('is required with the other APPLE_ settings');

const privateKeySchema = appleSettingSchema.transform((text, context) => {
  try {
    // An environment file cannot always hold line breaks.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the PEM text of the .p8 file');
    return z.NEVER;
  }
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: appleSettingSchema,
  APPLE_TEAM_ID: appleSettingSchema,
  APPLE_KEY_ID: appleSettingSchema,
  APPLE_PRIVATE_KEY: privateKeySchema,
});

export type RateLimitConfig = z.output<typeof rateLimitSchema>;
export type MailConfig = z.output<typeof mailSchema>;
export type AppleConfig = z.output<typeof appleSchema>;

/** Returns `null` if none of the schema's variables is set. A partly set group is an error. */
function parseOptionalGroup<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

export const loadAuthConfig = (environment: Environment) => ({
  rateLimits: parseEnvironment(rateLimitSchema, environment),
  mail: parseOptionalGroup(mailSchema, environment),
  apple: parseOptionalGroup(appleSchema, environment),
});
