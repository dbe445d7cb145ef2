import { z } from 'zod';
import { type DecimalSeparator, parseAmount } from '../features/money/parseAmount';
import { GEAR_CATEGORIES, LIMITS } from '../services/api/generated/constants';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

const isInYearRange = (date: string) =>
  date >= `${LIMITS.minYear}-01-01` && date <= `${LIMITS.maxYear}-12-31`;

/** The rules of a gear item, for the editor and for imported rows. */
export const gearSchema = z.object({
  name: createRequiredTextSchema(LIMITS.gearNameLength, 'Give this item a name'),
  brand: createOptionalTextSchema(LIMITS.brandLength),
  model: createOptionalTextSchema(LIMITS.modelLength),
  serial: createOptionalTextSchema(LIMITS.serialLength),
  category: z.enum(GEAR_CATEGORIES),
  highValue: z.boolean(),
  value: z.number().min(0).max(LIMITS.gearValue, `Use ${LIMITS.gearValue} or less`).nullable(),
  purchaseDate: z
    .string()
    .refine(isInYearRange, `Use a year from ${LIMITS.minYear} to ${LIMITS.maxYear}`)
    .nullable(),
});

/** The editor holds the value as text, in the phone's number format. */
export const createGearFormSchema = (decimalSeparator: DecimalSeparator) =>
  gearSchema.extend({
    value: z
      .string()
      .trim()
      .transform((text, context) => {
        const amount = text === '' ? null : parseAmount(text, decimalSeparator);
        if (amount !== undefined) return amount;
        context.addIssue(`Enter an amount such as 1299${decimalSeparator}50`);
        return z.NEVER;
      })
      .pipe(gearSchema.shape.value),
  });

export type GearFormValues = z.input<ReturnType<typeof createGearFormSchema>>;
