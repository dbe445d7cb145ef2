import { z } from 'zod';
import { userSchema } from '../auth/users.js';
import { errorDetailSchema, idSchema, timestampSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { ENTITIES } from './entities.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';

function mapEntities<Schema>(createSchema: (entity: EntityName) => Schema): [Schema, ...Schema[]] {
  const [firstEntity, ...otherEntities] = ENTITY_NAMES;
  return [createSchema(firstEntity), ...otherEntities.map(createSchema)];
}

const getSchemaId = (entity: EntityName, suffix: string) =>
  entity.charAt(0).toUpperCase() + entity.slice(1) + suffix;

function createChangeSchema(entity: EntityName) {
  const { fields, immutableFields, defaults } = ENTITIES[entity];
  const target = { entity: z.literal(entity), id: idSchema };
  const optionalFields = Object.fromEntries(Object.keys(defaults).map((name) => [name, true as const]));
  const createFields = z.strictObject({ ...immutableFields, ...fields }).partial(optionalFields);
  const updateFields = z.strictObject(fields).partial();
  return z.discriminatedUnion('operation', [
    z.object({
      ...target,
      operation: z.literal('create'),
      fields: createFields.meta({ id: getSchemaId(entity, 'Create') }),
    }),
    z.object({
      ...target,
      operation: z.literal('update'),
      fields: updateFields.meta({ id: getSchemaId(entity, 'Update') }),
    }),
    z.object({ ...target, operation: z.literal('delete') }),
  ]);
}

function createRecordSchema(entity: EntityName) {
  const { fields, immutableFields, serverFields } = ENTITIES[entity];
  return z.object({
    entity: z.literal(entity),
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(false),
    fields: z
      .object({ ...immutableFields, ...fields, ...serverFields })
      .meta({ id: getSchemaId(entity, 'Fields') }),
  });
}

const changeSchema = z
  .discriminatedUnion('entity', mapEntities(createChangeSchema))
  .meta({ id: 'RecordChange' });

export const writeSchema = z
  .object({
    id: idSchema,
    updatedAt: timestampSchema,
    changes: z.array(changeSchema).min(1).max(LIMITS.changesPerWrite),
  })
  .meta({ id: 'SyncWrite' });

export const pushRequestSchema = z.object({ writes: z.array(writeSchema) });

/** The part of a push whose failure refuses the whole request. The rest is validated write by write. */
export const pushEnvelopeSchema = z.object({
  writes: z.array(z.looseObject({ id: idSchema, changes: z.array(z.unknown()) })),
});

const writeResultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: idSchema, status: z.literal('applied') }),
    z.object({ id: idSchema, status: z.literal('rejected'), error: errorDetailSchema }),
  ])
  .meta({ id: 'WriteResult' });

export const pushResponseSchema = z
  .object({ results: z.array(writeResultSchema) })
  .meta({ id: 'PushResponse' });

const tombstoneSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(true),
  fields: z.strictObject({}),
});

const recordSchema = z
  .union([...mapEntities(createRecordSchema), tombstoneSchema])
  .meta({ id: 'SyncRecord' });

export const pullQuerySchema = z.object({ since: timestampSchema.optional() });

export const pullResponseSchema = z
  .object({
    records: z.array(recordSchema),
    nextCursor: timestampSchema,
    hasMore: z.boolean(),
    serverTime: timestampSchema,
    user: userSchema,
  })
  .meta({ id: 'PullResponse' });

export type RecordChange = z.output<typeof changeSchema>;
export type SyncWrite = z.output<typeof writeSchema>;
export type UnvalidatedWrite = z.output<typeof pushEnvelopeSchema>['writes'][number];
export type WriteResult = z.output<typeof writeResultSchema>;
export type SyncRecord = z.output<typeof recordSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
