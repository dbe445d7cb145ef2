import {
  getRecordKey,
  listParents,
  type LiveRecord,
  type RecordReference,
  type StoredRecord,
} from './records.js';

export type RecordRevision = { before: StoredRecord | undefined; after: StoredRecord };

/** The records that one push works on, in memory. Records are replaced, never mutated. */
export class RecordSet {
  /** The change to the user's clean-run count that the applied writes cause. */
  cleanRunDelta = 0;

  private readonly loadedRecords = new Map<string, StoredRecord>();
  private readonly changedRecords = new Map<string, StoredRecord>();
  private readonly uncommittedRecords = new Map<string, StoredRecord>();
  private readonly childKeysByParentKey = new Map<string, Set<string>>();

  addLoaded(records: StoredRecord[]): void {
    for (const record of records) this.insert(this.loadedRecords, record);
  }

  get(reference: RecordReference): StoredRecord | undefined {
    return this.getByKey(getRecordKey(reference));
  }

  set(record: StoredRecord): void {
    this.insert(this.uncommittedRecords, record);
  }

  listChildren(parent: RecordReference): LiveRecord[] {
    const childKeys = this.childKeysByParentKey.get(getRecordKey(parent)) ?? [];
    return [...childKeys]
      .map((key) => this.getByKey(key))
      .filter((child) => child?.deleted === false)
      .filter((child) => listParents(child.entity, child.fields).some(({ id }) => id === parent.id));
  }

  /** Runs `action`, and discards its `set` calls and its clean-run change if it throws. */
  runAtomically(action: () => void): void {
    const { cleanRunDelta } = this;
    try {
      action();
      for (const [key, record] of this.uncommittedRecords) this.changedRecords.set(key, record);
    } catch (error) {
      this.cleanRunDelta = cleanRunDelta;
      throw error;
    } finally {
      this.uncommittedRecords.clear();
    }
  }

  /** The changes of the running action. */
  listUncommitted(): RecordRevision[] {
    return [...this.uncommittedRecords].map(([key, after]) => ({ before: this.getCommitted(key), after }));
  }

  listRevisions(): RecordRevision[] {
    return [...this.changedRecords].map(([key, after]) => ({ before: this.loadedRecords.get(key), after }));
  }

  private getByKey(key: string): StoredRecord | undefined {
    return this.uncommittedRecords.get(key) ?? this.getCommitted(key);
  }

  private getCommitted(key: string): StoredRecord | undefined {
    return this.changedRecords.get(key) ?? this.loadedRecords.get(key);
  }

  private insert(records: Map<string, StoredRecord>, record: StoredRecord): void {
    const key = getRecordKey(record);
    records.set(key, record);
    if (record.deleted) return;
    for (const parent of listParents(record.entity, record.fields)) {
      const parentKey = getRecordKey(parent);
      const childKeys = this.childKeysByParentKey.get(parentKey) ?? new Set();
      this.childKeysByParentKey.set(parentKey, childKeys.add(key));
    }
  }
}
