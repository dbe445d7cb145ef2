import { z } from 'zod';
import { LIMITS } from '../services/api/generated/constants';

const PASSWORD_TOO_LONG = `Use ${LIMITS.passwordLength} characters or fewer`;

export const emailSchema = z
  .string()
  .trim()
  .max(LIMITS.emailLength, 'This address is too long')
  .pipe(z.email('Enter your email address'));

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(LIMITS.passwordLength, PASSWORD_TOO_LONG);

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`)
  .max(LIMITS.passwordLength, PASSWORD_TOO_LONG);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const createAccountSchema = z.object({ email: emailSchema, password: newPasswordSchema });
