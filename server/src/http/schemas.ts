import { z } from 'zod';
import { LIMITS } from '../limits.js';

// With the u flag, \p{Surrogate} matches only unpaired surrogates. PostgreSQL refuses those and NUL.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export const createTextSchema = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate');

export const idSchema = z.guid('must be a UUID').toLowerCase();

const YEAR_RANGE_MESSAGE = `must be in the years ${LIMITS.minYear} to ${LIMITS.maxYear}`;
const MIN_TIME = Date.UTC(LIMITS.minYear, 0, 1);
const MAX_TIME = Date.UTC(LIMITS.maxYear + 1, 0, 1);

function isInYearRange(isoText: string): boolean {
  const time = Date.parse(isoText);
  return time >= MIN_TIME && time < MAX_TIME;
}

/** Accepts any UTC offset, and outputs UTC with milliseconds, so that outputs sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true })
  .overwrite((text) => new Date(text).toISOString());

export const dateSchema = z.iso.date({ abort: true }).refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const errorDetailSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z.object({ error: errorDetailSchema }).meta({ id: 'ErrorResponse' });
