import { z } from 'zod';
import { shootSchema } from './shootSchema';

const { title, address } = shootSchema.shape;

export const continuationSchema = z.object({ title, address });
