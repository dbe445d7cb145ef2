import { z } from 'zod';
import { GEAR_CATEGORIES, LIMITS } from '../services/api/generated/constants';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

export const gearSchema = z.object({
  name: createRequiredTextSchema(LIMITS.gearNameLength, 'Give this item a name'),
  brand: createOptionalTextSchema(LIMITS.brandLength),
  model: createOptionalTextSchema(LIMITS.modelLength),
  serial: createOptionalTextSchema(LIMITS.serialLength),
  category: z.enum(GEAR_CATEGORIES),
  highValue: z.boolean(),
  value: z.number().nullable(),
  purchaseDate: z.string().nullable(),
});
