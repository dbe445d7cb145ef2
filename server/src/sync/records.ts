import { ENTITIES } from './entities.js';
import type { EntityName } from './enums.js';

export type Fields = Record<string, unknown>;

export type RecordReference = { entity: EntityName; id: string };

/** All times are write times in epoch milliseconds. */
export type LiveRecord = RecordReference & {
  deleted: false;
  fields: Fields;
  /** The latest write that changed the record. */
  updatedAt: number;
  /** The earliest `create` since the last deletion. It is the time of every field that was never updated. */
  firstCreatedAt: number;
  /** The latest `create`. An earlier `delete` changes nothing. */
  lastCreatedAt: number;
  /** The deletion from which the record was restored, if any. */
  lastDeletedAt: number | null;
  /** The time of each field that was updated. */
  fieldUpdatedAt: Record<string, number>;
};

/** `updatedAt` is the time of the latest deletion. */
export type Tombstone = RecordReference & { deleted: true; updatedAt: number };

export type StoredRecord = LiveRecord | Tombstone;

export const getRecordKey = ({ entity, id }: RecordReference): string => `${entity}:${id}`;

export const listParents = (entity: EntityName, fields: Fields): RecordReference[] =>
  Object.entries(ENTITIES[entity].parents ?? {}).map(([fieldName, parentEntity]) => ({
    entity: parentEntity,
    id: fields[fieldName] as string,
  }));

/** Makes a write `rejected`, without affecting the other writes of its push. */
export class WriteRejection extends Error {
  constructor(
    readonly code: 'invalid_write' | 'unknown_record',
    message: string,
  ) {
    super(message);
  }
}
