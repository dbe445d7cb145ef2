import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  ENCRYPTION_KEY: z
    .string({ error: 'is required; create one with `openssl rand -hex 32`' })
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
});

export type Environment = Record<string, string | undefined>;

/**
 * Validates environment variables against `schema`, and throws one line that names each invalid one.
 * An empty variable counts as unset.
 */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export const loadConfig = (environment: Environment) => parseEnvironment(environmentSchema, environment);

export const loadDatabaseUrl = (environment: Environment) =>
  parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;

export type Config = ReturnType<typeof loadConfig>;
