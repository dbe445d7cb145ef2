import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { appleCredentialSchema, signInWithApple } from './appleAuth.js';
import { credentialsSchema, emailSchema, newPasswordSchema } from './authSchemas.js';
import { createPasswordUser, signInWithPassword } from './passwordAuth.js';
import { passwordRoutes } from './passwordRoutes.js';
import { limitSecretAttempts } from './rateLimiters.js';
import { deleteSession } from './sessions.js';
import { authResponseSchema, signIn } from './users.js';

const optionsRoute = defineRoute(
  {
    method: 'get',
    path: '/auth/options',
    summary: 'List the optional sign-in features that this server is configured for',
    isPublic: true,
    response: z.object({ appleSignIn: z.boolean(), passwordReset: z.boolean() }).meta({ id: 'AuthOptions' }),
  },
  async (_input, { appleClient, mailer }) => ({
    appleSignIn: appleClient !== null,
    passwordReset: mailer !== null,
  }),
);

const signUpRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and a session',
    isPublic: true,
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    response: authResponseSchema,
    errors: { 409: 'email_taken', 429: 'rate_limited' },
  },
  async ({ body, request }, { database, rateLimiters }) => {
    await rateLimiters.signUps.countAttempt(request);
    return signIn(database, await createPasswordUser(database, body));
  },
);

const logInRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Create a session from an email and a password',
    isPublic: true,
    body: credentialsSchema,
    response: authResponseSchema,
    errors: { 401: 'wrong_password', 429: 'rate_limited' },
  },
  ({ body, request }, { database, rateLimiters }) =>
    limitSecretAttempts(rateLimiters, request, body.email, () => signInWithPassword(database, body)),
);

const appleRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/apple',
    summary: 'Create a session from an Apple credential, and an account if the Apple user has none',
    isPublic: true,
    body: appleCredentialSchema,
    response: authResponseSchema,
    errors: {
      401: 'invalid_apple_credential',
      404: 'not_configured',
      429: 'rate_limited',
      503: 'apple_unavailable',
    },
  },
  async ({ body, request }, dependencies) => {
    await dependencies.rateLimiters.signIns.countAttempt(request);
    return signInWithApple(dependencies, body);
  },
);

const logOutRoute = defineRoute(
  { method: 'post', path: '/auth/logout', summary: 'End the current session' },
  ({ session }, { database }) => deleteSession(database, session.tokenHash),
);

export const authRoutes = [optionsRoute, signUpRoute, logInRoute, appleRoute, logOutRoute, ...passwordRoutes];
