import { createHash, randomBytes } from 'node:crypto';

export const createToken = (): string => randomBytes(32).toString('base64url');

/** Tokens have 256 random bits, so a fast unsalted hash is sufficient. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');
