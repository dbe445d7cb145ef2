import {
  type ChildEntity,
  type EntityName,
  type EntityRecord,
  PARENT_FIELDS,
  type ParentField,
  type ParentFieldName,
  type RecordReader,
} from '../../features/records/types';

const EMPTY_LIST: readonly never[] = [];

/** Records by id, with a list that is rebuilt only when it is read after a change. */
class RecordGroup {
  private readonly recordsById = new Map<string, EntityRecord>();
  private cachedList: EntityRecord[] | undefined;

  get(id: string): EntityRecord | undefined {
    return this.recordsById.get(id);
  }

  set(id: string, record: EntityRecord | undefined): void {
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.cachedList = undefined;
  }

  list(): readonly EntityRecord[] {
    this.cachedList ??= [...this.recordsById.values()];
    return this.cachedList;
  }
}

export const getParentId = (record: object, { fieldName }: ParentField): string =>
  (record as Record<typeof fieldName, string>)[fieldName];

const getChildGroupKey = (entity: EntityName, fieldName: string, parentId: string) =>
  `${entity}:${fieldName}:${parentId}`;

/** In-memory records, indexed by entity and by parent. Setting a record costs the same at any size. */
export class RecordTables implements RecordReader {
  private readonly groups = new Map<string, RecordGroup>();
  private readonly loadedEntities = new Set<EntityName>();
  private loadEntity: ((entity: EntityName) => void) | undefined;

  get<Entity extends EntityName>(entity: Entity, id: string) {
    this.ensureLoaded(entity);
    return this.groups.get(entity)?.get(id) as EntityRecord<Entity> | undefined;
  }

  list<Entity extends EntityName>(entity: Entity) {
    this.ensureLoaded(entity);
    return this.listGroup<Entity>(entity);
  }

  listBy<Entity extends ChildEntity>(entity: Entity, fieldName: ParentFieldName<Entity>, parentId: string) {
    this.ensureLoaded(entity);
    return this.listGroup<Entity>(getChildGroupKey(entity, fieldName, parentId));
  }

  /** An `undefined` record removes the id. */
  set(entity: EntityName, id: string, record: EntityRecord | undefined): void {
    this.ensureLoaded(entity);
    const indexedRecord = record ?? this.get(entity, id);
    if (!indexedRecord) return;
    this.getOrCreateGroup(entity).set(id, record);
    for (const parentField of PARENT_FIELDS) {
      if (parentField.entity !== entity) continue;
      this.getOrCreateGroup(
        getChildGroupKey(entity, parentField.fieldName, getParentId(indexedRecord, parentField)),
      ).set(id, record);
    }
  }

  /** Empties the tables. `loadEntity` fills one on its first use, so start-up reads only what it shows. */
  reset(loadEntity: (entity: EntityName) => void): void {
    this.groups.clear();
    this.loadedEntities.clear();
    this.loadEntity = loadEntity;
  }

  private ensureLoaded(entity: EntityName): void {
    if (this.loadedEntities.has(entity)) return;
    this.loadedEntities.add(entity);
    this.loadEntity?.(entity);
  }

  private listGroup<Entity extends EntityName>(key: string) {
    const records: readonly unknown[] = this.groups.get(key)?.list() ?? EMPTY_LIST;
    return records as readonly EntityRecord<Entity>[];
  }

  private getOrCreateGroup(key: string): RecordGroup {
    let group = this.groups.get(key);
    if (!group) {
      group = new RecordGroup();
      this.groups.set(key, group);
    }
    return group;
  }
}
