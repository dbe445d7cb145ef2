import { z } from 'zod';
import { LIMITS } from '../services/api/generated/constants';

const PASSWORD_TOO_LONG = `Use ${LIMITS.passwordLength} characters or fewer`;

const emailSchema = z
  .string()
  .trim()
  .max(LIMITS.emailLength, 'This address is too long')
  .pipe(z.email('Enter your email address'));

const passwordSchema = z.string().min(1, 'Enter your password').max(LIMITS.passwordLength, PASSWORD_TOO_LONG);

const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`)
  .max(LIMITS.passwordLength, PASSWORD_TOO_LONG);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const createAccountSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, 'Enter the code from the email')
    .max(LIMITS.passwordLength, 'This code is too long'),
  newPassword: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const confirmPasswordSchema = z.object({ password: passwordSchema });

export const deleteAccountSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'Type DELETE in capitals'),
});
