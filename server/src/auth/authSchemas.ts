import { z } from 'zod';
import { LIMITS } from '../limits.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { abort: true })
  .check(z.email());

export const passwordSchema = z.string().min(1).max(LIMITS.passwordLength);

export const newPasswordSchema = z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordLength);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
