import { z } from 'zod';
import { removeUnstorableCharacters } from '../features/text/text';
import { LIMITS } from '../services/api/generated/constants';

export const createTextSchema = (maxLength: number) =>
  z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`);

export const createRequiredTextSchema = (maxLength: number, emptyMessage: string) =>
  createTextSchema(maxLength).min(1, emptyMessage);

/** Outputs `null` for an empty field. */
export const createOptionalTextSchema = (maxLength: number) =>
  createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);

export const clientNameSchema = createOptionalTextSchema(LIMITS.clientNameLength);

export const flagNoteSchema = createOptionalTextSchema(LIMITS.flagNoteLength);

export const gearLinesSchema = z.array(
  z.object({ gearId: z.string(), quantity: z.number(), required: z.boolean() }),
);
