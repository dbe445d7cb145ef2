import {
  type EntityName,
  type EntityRecord,
  PARENT_FIELDS,
  type RecordChange,
  type Shoot,
  type SyncWrite,
  type UpdateFields,
} from '../../features/records/types';
import { hasReachedState, listShootItems } from '../../features/shoots/shootState';
import { isCleanRun } from '../../features/wrap/wrapProgress';
import { getParentId, type RecordTables } from './RecordTables';

type Original = { entity: EntityName; id: string; record: EntityRecord | undefined };

/**
 * Applies queued writes on top of confirmed records, and can undo them all. It predicts the server's
 * result for writes that win; the merge by field time exists only on the server.
 */
export class WriteReplay {
  /** The clean runs that the replayed writes finish. The server's count does not have them yet. */
  cleanRunCount = 0;

  private readonly originals = new Map<string, Original>();
  private readonly targetIds = new Set<string>();

  constructor(private readonly tables: RecordTables) {}

  apply(write: SyncWrite): void {
    for (const change of write.changes) {
      this.targetIds.add(change.id);
      if (change.operation === 'create') this.applyCreate(change, write.updatedAt);
      else if (change.operation === 'update') this.applyUpdate(change);
      else this.applyDelete(change.entity, change.id);
    }
  }

  /** Whether a replayed change names `id`, also if it found no such record. */
  hasTarget(id: string): boolean {
    return this.targetIds.has(id);
  }

  undoAll(): void {
    for (const { entity, id, record } of this.originals.values()) this.tables.set(entity, id, record);
    this.originals.clear();
    this.targetIds.clear();
    this.cleanRunCount = 0;
  }

  private applyCreate(
    { entity, id, fields }: Extract<RecordChange, { operation: 'create' }>,
    time: string,
  ): void {
    if (this.tables.get(entity, id) && entity !== 'flagEvent') return;
    const hasDeletedParent = PARENT_FIELDS.some(
      (parentField) =>
        parentField.entity === entity &&
        !this.tables.get(parentField.parentEntity, getParentId(fields, parentField)),
    );
    if (hasDeletedParent) return;
    const serverFields = entity === 'shoot' && { isCleanRun: false, createdAt: time };
    this.set(entity, id, { id, ...fields, ...serverFields } as EntityRecord);
  }

  private applyUpdate(change: Extract<RecordChange, { operation: 'update' }>): void {
    if (change.entity === 'shoot') {
      const shoot = this.tables.get('shoot', change.id);
      if (shoot) this.updateShoot(shoot, change.fields);
    } else if (change.entity === 'shootItem') {
      const item = this.tables.get('shootItem', change.id);
      const merged = item && { ...item, ...change.fields };
      if (merged)
        this.set('shootItem', change.id, { ...merged, packed: merged.packedCount >= merged.quantity });
    } else {
      const record = this.tables.get(change.entity, change.id);
      if (record) this.set(change.entity, change.id, { ...record, ...change.fields });
    }
  }

  private updateShoot(shoot: Shoot, { state = shoot.state, ...fields }: UpdateFields<'shoot'>): void {
    const updated = { ...shoot, ...fields, state: hasReachedState(shoot, state) ? shoot.state : state };
    if (updated.state === 'done' && shoot.state !== 'done') {
      updated.isCleanRun = isCleanRun(updated, listShootItems(this.tables, shoot.id));
      if (updated.isCleanRun) this.cleanRunCount += 1;
    }
    this.set('shoot', shoot.id, updated);
  }

  private applyDelete(entity: EntityName, id: string): void {
    if (entity === 'shootItem' && this.tables.get('shootItem', id)?.packedCount) return;
    for (const parentField of PARENT_FIELDS) {
      if (parentField.parentEntity !== entity) continue;
      for (const child of this.tables.listBy(parentField.entity, parentField.fieldName, id)) {
        this.set(parentField.entity, child.id, undefined);
      }
    }
    this.set(entity, id, undefined);
  }

  private set(entity: EntityName, id: string, record: EntityRecord | undefined): void {
    const key = `${entity}:${id}`;
    if (!this.originals.has(key))
      this.originals.set(key, { entity, id, record: this.tables.get(entity, id) });
    this.tables.set(entity, id, record);
  }
}
