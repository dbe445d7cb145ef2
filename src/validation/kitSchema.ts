import { z } from 'zod';
import { LIMITS } from '../services/api/generated/constants';
import { clientNameSchema, createRequiredTextSchema, gearLinesSchema } from './fields';

export const kitSchema = z.object({
  name: createRequiredTextSchema(LIMITS.kitNameLength, 'Give this kit a name'),
  clientName: clientNameSchema,
  lines: gearLinesSchema,
});
