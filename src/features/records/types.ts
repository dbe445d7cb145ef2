import type { components } from '../../services/api/generated/schema';

type Schemas = components['schemas'];

export type EntityFields = {
  accountSettings: Schemas['AccountSettingsFields'];
  gearItem: Schemas['GearItemFields'];
  kit: Schemas['KitFields'];
  kitItem: Schemas['KitItemFields'];
  shoot: Schemas['ShootFields'];
  shootItem: Schemas['ShootItemFields'];
  flagEvent: Schemas['FlagEventFields'];
};

export type EntityName = keyof EntityFields;

export type EntityRecord<Entity extends EntityName = EntityName> = Readonly<
  { id: string } & EntityFields[Entity]
>;

export type GearItem = EntityRecord<'gearItem'>;
export type Kit = EntityRecord<'kit'>;
export type KitItem = EntityRecord<'kitItem'>;
export type Shoot = EntityRecord<'shoot'>;
export type ShootItem = EntityRecord<'shootItem'>;
export type FlagEvent = EntityRecord<'flagEvent'>;
export type GearCategory = Schemas['GearCategory'];
export type ShootState = Schemas['ShootState'];
export type User = Schemas['User'];

/** The app sends every field in a `create`, so its replay needs no copy of the server's defaults. */
export type CreateFields<Entity extends EntityName> = Omit<EntityFields[Entity], 'isCleanRun' | 'createdAt'>;

export type UpdateFields<Entity extends EntityName> = Partial<
  Omit<CreateFields<Entity>, 'kitId' | 'gearId' | 'shootId'>
>;

export type RecordChange = {
  [Entity in EntityName]: { entity: Entity; id: string } & (
    | { operation: 'create'; fields: CreateFields<Entity> }
    | { operation: 'update'; fields: UpdateFields<Entity> }
    | { operation: 'delete' }
  );
}[EntityName];

/** One user action. The server applies it whole or not at all. */
export type SyncWrite = { id: string; updatedAt: string; changes: RecordChange[] };

/** The fields by which a record names its parents. Deleting a parent deletes its children. */
export const PARENT_FIELDS = [
  { entity: 'kitItem', fieldName: 'kitId', parentEntity: 'kit' },
  { entity: 'kitItem', fieldName: 'gearId', parentEntity: 'gearItem' },
  { entity: 'shootItem', fieldName: 'shootId', parentEntity: 'shoot' },
  { entity: 'flagEvent', fieldName: 'gearId', parentEntity: 'gearItem' },
] as const;

export type ParentField = (typeof PARENT_FIELDS)[number];
export type ChildEntity = ParentField['entity'];
export type ParentFieldName<Entity extends ChildEntity> = Extract<
  ParentField,
  { entity: Entity }
>['fieldName'];

/** Read access to an account's records. A record or list keeps its identity until its content changes. */
export type RecordReader = {
  get<Entity extends EntityName>(entity: Entity, id: string): EntityRecord<Entity> | undefined;
  /** Shoot items are listed by shoot only, because those of done shoots are loaded on demand. */
  list<Entity extends Exclude<EntityName, 'shootItem'>>(entity: Entity): readonly EntityRecord<Entity>[];
  listBy<Entity extends ChildEntity>(
    entity: Entity,
    fieldName: ParentFieldName<Entity>,
    parentId: string,
  ): readonly EntityRecord<Entity>[];
};
