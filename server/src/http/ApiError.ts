import type { z } from 'zod';

/** An error that is sent to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

const MAX_REPORTED_ISSUES = 3;
const MAX_ISSUE_LENGTH = 200;

/** Names the first invalid fields, for example `changes.0.fields.name: Too small`. */
export const formatValidationError = (error: z.ZodError): string =>
  error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`.slice(0, MAX_ISSUE_LENGTH))
    .join('; ');
