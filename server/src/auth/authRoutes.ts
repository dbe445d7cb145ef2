import { z } from 'zod';
import type { Queryable } from '../database/database.js';
import { defineRoute } from '../http/route.js';
import { LIMITS } from '../limits.js';
import { createPasswordUser, verifyCredentials } from './passwordAuth.js';
import { createSession, deleteSession } from './sessions.js';
import { getUser, userSchema } from './users.js';

const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength, { abort: true }).check(z.email());
const passwordSchema = z.string().max(LIMITS.passwordLength);
const authResponseSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'AuthResponse' });

async function signIn(database: Queryable, userId: string) {
  const token = await createSession(database, userId);
  const { user } = await getUser(database, userId);
  return { token, user };
}

const signUpRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and a session',
    isPublic: true,
    body: z.object({ email: emailSchema, password: passwordSchema.min(LIMITS.passwordMinLength) }),
    response: authResponseSchema,
    errors: { 409: 'email_taken' },
  },
  async ({ body }, { database }) => signIn(database, await createPasswordUser(database, body)),
);

const logInRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Create a session from an email and a password',
    isPublic: true,
    body: z.object({ email: emailSchema, password: passwordSchema.min(1) }),
    response: authResponseSchema,
    errors: { 401: 'wrong_password' },
  },
  async ({ body }, { database }) => signIn(database, await verifyCredentials(database, body)),
);

const logOutRoute = defineRoute(
  { method: 'post', path: '/auth/logout', summary: 'End the current session' },
  ({ session }, { database }) => deleteSession(database, session.tokenHash),
);

export const authRoutes = [signUpRoute, logInRoute, logOutRoute];
