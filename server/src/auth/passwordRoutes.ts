import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { emailSchema, newPasswordSchema, passwordSchema } from './authSchemas.js';
import { changePassword } from './passwordAuth.js';
import { resetPassword, sendResetCode } from './passwordReset.js';
import { limitSecretAttempts } from './rateLimiters.js';
import { authResponseSchema } from './users.js';

const changePasswordRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/change-password',
    summary: 'Change the password and end every other session',
    body: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    errors: { 403: 'wrong_password', 429: 'rate_limited' },
  },
  ({ body, request, session }, { database, rateLimiters }) =>
    limitSecretAttempts(rateLimiters, request, session.ownerId, () =>
      changePassword(database, session, body),
    ),
);

const resetCodeRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/reset-code',
    summary: 'Email a password reset code, if the address has a password account',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    errors: { 404: 'not_configured', 429: 'rate_limited', 503: 'mail_failed' },
  },
  async ({ body, request }, dependencies) => {
    await dependencies.rateLimiters.resetRequests.countAttempt(request);
    await sendResetCode(dependencies, body.email);
  },
);

const resetPasswordRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a password with an emailed code, end every session and create a new one',
    isPublic: true,
    body: z.object({ email: emailSchema, code: passwordSchema, newPassword: newPasswordSchema }),
    response: authResponseSchema,
    errors: { 401: 'invalid_code', 429: 'rate_limited' },
  },
  // Codes are counted apart from passwords, because a user who used up the password attempts comes here next.
  ({ body, request }, dependencies) =>
    limitSecretAttempts(dependencies.rateLimiters, request, `reset ${body.email}`, () =>
      resetPassword(dependencies, body),
    ),
);

export const passwordRoutes = [changePasswordRoute, resetCodeRoute, resetPasswordRoute];
