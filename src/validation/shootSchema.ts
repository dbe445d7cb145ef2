import { z } from 'zod';
import { LIMITS } from '../services/api/generated/constants';
import {
  clientNameSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  gearLinesSchema,
} from './fields';

const timeSchema = z.string().refine((text) => {
  const year = new Date(text).getUTCFullYear();
  return year >= LIMITS.minYear && year <= LIMITS.maxYear;
}, `Choose a year from ${LIMITS.minYear} to ${LIMITS.maxYear}`);

export const notesSchema = createTextSchema(LIMITS.notesLength);

export const lockboxCodeSchema = createOptionalTextSchema(LIMITS.lockboxCodeLength);

export const shootSchema = z
  .object({
    title: createRequiredTextSchema(LIMITS.shootTitleLength, 'Give this shoot a title'),
    clientName: clientNameSchema,
    start: timeSchema,
    end: timeSchema,
    address: createOptionalTextSchema(LIMITS.addressLength),
    lockboxCode: lockboxCodeSchema,
    notes: notesSchema,
    kitIds: z.array(z.string()).max(LIMITS.kitsPerShoot, `Choose ${LIMITS.kitsPerShoot} kits or fewer`),
    lines: gearLinesSchema,
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'The end must be after the start' });
