import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import {
  type EntityName,
  FLAG_KINDS,
  GEAR_CATEGORIES,
  SHOOT_STATES,
  VERIFY_RESULTS,
  WRAP_RESULTS,
} from './enums.js';

export type EntityDefinition = {
  /** The fields that a `create` or an `update` can set. */
  fields: z.ZodRawShape;
  /** The fields that only a `create` can set. */
  immutableFields?: z.ZodRawShape;
  /** The fields that the server sets. */
  serverFields?: z.ZodRawShape;
  /** The values of the fields that a `create` leaves out. Every other field is required. */
  defaults: Record<string, unknown>;
  /** The parent entity that each reference field names. Deleting a parent deletes this record. */
  parents?: Record<string, EntityName>;
};

const createNameSchema = (maxLength: number) =>
  createTextSchema(maxLength)
    .min(1)
    .refine((text) => text.trim() !== '', 'must not be blank');

const categorySchema = z.enum(GEAR_CATEGORIES).meta({ id: 'GearCategory' });
const quantitySchema = z.int().min(1).max(LIMITS.quantity);
const countSchema = z.int().min(0).max(LIMITS.quantity);
const clientNameSchema = createTextSchema(LIMITS.clientNameLength).nullable();
const addressSchema = createTextSchema(LIMITS.addressLength).nullable();
const flagNoteSchema = createTextSchema(LIMITS.flagNoteLength).nullable();

export const ENTITIES: Record<EntityName, EntityDefinition> = {
  accountSettings: {
    fields: { currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code') },
    defaults: {},
  },
  gearItem: {
    fields: {
      name: createNameSchema(LIMITS.gearNameLength),
      brand: createTextSchema(LIMITS.brandLength).nullable(),
      model: createTextSchema(LIMITS.modelLength).nullable(),
      serial: createTextSchema(LIMITS.serialLength).nullable(),
      category: categorySchema,
      highValue: z.boolean(),
      value: z.number().min(0).max(LIMITS.gearValue).nullable(),
      purchaseDate: dateSchema.nullable(),
    },
    defaults: { brand: null, model: null, serial: null, highValue: false, value: null, purchaseDate: null },
  },
  kit: {
    fields: {
      name: createNameSchema(LIMITS.kitNameLength),
      clientName: clientNameSchema,
      essentialsHintDismissed: z.boolean(),
    },
    defaults: { clientName: null, essentialsHintDismissed: false },
  },
  kitItem: {
    immutableFields: { kitId: idSchema, gearId: idSchema },
    fields: { quantity: quantitySchema, required: z.boolean() },
    defaults: { quantity: 1, required: true },
    parents: { kitId: 'kit', gearId: 'gearItem' },
  },
  shoot: {
    fields: {
      title: createNameSchema(LIMITS.shootTitleLength),
      clientName: clientNameSchema,
      start: timestampSchema,
      end: timestampSchema,
      address: addressSchema,
      lockboxCode: createTextSchema(LIMITS.lockboxCodeLength).nullable(),
      notes: createTextSchema(LIMITS.notesLength),
      kitIds: z.array(idSchema).max(LIMITS.kitsPerShoot),
      calendarEventId: createTextSchema(LIMITS.calendarEventIdLength).nullable(),
      // The event as the user last accepted it, which separates calendar changes from the user's edits.
      calendarEventSnapshot: z
        .strictObject({ start: timestampSchema, end: timestampSchema, address: addressSchema })
        .nullable(),
      state: z.enum(SHOOT_STATES).meta({ id: 'ShootState' }),
      leftWithMissing: z.array(idSchema).max(LIMITS.changesPerWrite),
    },
    serverFields: { isCleanRun: z.boolean(), createdAt: timestampSchema },
    defaults: {
      clientName: null,
      address: null,
      lockboxCode: null,
      notes: '',
      kitIds: [],
      calendarEventId: null,
      calendarEventSnapshot: null,
      state: 'planned',
      leftWithMissing: [],
    },
  },
  shootItem: {
    immutableFields: { shootId: idSchema, gearId: idSchema },
    fields: {
      nameSnapshot: createNameSchema(LIMITS.gearNameLength),
      categorySnapshot: categorySchema,
      quantity: quantitySchema,
      required: z.boolean(),
      highValue: z.boolean(),
      packed: z.boolean(),
      packedCount: countSchema,
      verifiedPhotoPath: createTextSchema(LIMITS.photoPathLength).nullable(),
      verifyResult: z.enum(VERIFY_RESULTS),
      overrideReason: createTextSchema(LIMITS.overrideReasonLength)
        .min(LIMITS.overrideReasonMinLength)
        .nullable(),
      wrapResult: z.enum(WRAP_RESULTS),
      wrapNote: flagNoteSchema,
      flaggedCount: countSchema,
    },
    defaults: {
      categorySnapshot: 'other',
      quantity: 1,
      required: true,
      highValue: false,
      packed: false,
      packedCount: 0,
      verifiedPhotoPath: null,
      verifyResult: 'none',
      overrideReason: null,
      wrapResult: 'pending',
      wrapNote: null,
      flaggedCount: 0,
    },
    parents: { shootId: 'shoot' },
  },
  flagEvent: {
    immutableFields: { gearId: idSchema, shootId: idSchema.nullable() },
    fields: {
      shootTitleSnapshot: createTextSchema(LIMITS.shootTitleLength).nullable(),
      kind: z.enum(FLAG_KINDS),
      note: flagNoteSchema,
      count: quantitySchema,
      totalCount: quantitySchema,
      at: timestampSchema,
      cleared: z.boolean(),
    },
    defaults: {
      shootId: null,
      shootTitleSnapshot: null,
      note: null,
      count: 1,
      totalCount: 1,
      cleared: false,
    },
    parents: { gearId: 'gearItem' },
  },
};
