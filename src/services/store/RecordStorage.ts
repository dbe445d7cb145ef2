import type { EntityName, EntityRecord, Shoot, ShootItem } from '../../features/records/types';
import { type KeyValueStorage, readJson, writeJson } from '../storage/KeyValueStorage';

/** A confirmed record, or its deletion if `record` is `undefined`. */
export type RecordEntry = { entity: EntityName; id: string; record: EntityRecord | undefined };

const RECORD_PREFIX = 'record:';

const getRecordKey = (entity: EntityName, id: string) => `${RECORD_PREFIX}${entity}:${id}`;
const getItemIndexKey = (shootId: string) => `items:${shootId}`;

/**
 * The confirmed records on disk, one key a record. The items of done shoots are most of an account,
 * so they are in the archive, which start-up never opens. Every step of `store` can be repeated.
 */
export class RecordStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly openArchive: () => KeyValueStorage,
  ) {}

  /** Reads everything except the archive. An unreadable record has an `undefined` entry. */
  readActive(): RecordEntry[] {
    return this.listActiveKeys().map((key) => {
      const [, entity, id] = key.split(':') as [string, EntityName, string];
      const record = readJson<EntityRecord>(this.storage, key);
      return { entity, id, record: record?.id === id ? record : undefined };
    });
  }

  readArchivedItems(shootId: string): ShootItem[] {
    const archive = this.openArchive();
    const itemIds = readJson<string[]>(archive, getItemIndexKey(shootId)) ?? [];
    return itemIds.flatMap((id) => readJson<ShootItem>(archive, getRecordKey('shootItem', id)) ?? []);
  }

  /** `listActiveItems` returns the confirmed items that a shoot had before `entries`. */
  store(entries: RecordEntry[], listActiveItems: (shootId: string) => readonly ShootItem[]): void {
    const itemEntries: RecordEntry[] = [];
    for (const entry of entries) {
      if (entry.entity === 'shootItem') itemEntries.push(entry);
      else this.writeEntry(this.storage, entry);
      if (entry.entity !== 'shoot') continue;
      if (!entry.record) this.openArchive().remove(getItemIndexKey(entry.id));
      else if ((entry.record as Shoot).state === 'done')
        this.archiveItems(entry.id, listActiveItems(entry.id));
    }
    this.storeItems(itemEntries);
  }

  /** Removes every record that is not among `entries`. */
  removeAllExcept(entries: RecordEntry[]): void {
    const keptKeys = new Set(entries.map(({ entity, id }) => getRecordKey(entity, id)));
    for (const storage of [this.storage, this.openArchive()]) {
      for (const key of storage.listKeys()) {
        if (key.startsWith(RECORD_PREFIX) && !keptKeys.has(key)) storage.remove(key);
      }
    }
  }

  private storeItems(entries: RecordEntry[]): void {
    const itemsByShootId = new Map<string, ShootItem[]>();
    for (const entry of entries) {
      const item = entry.record as ShootItem | undefined;
      if (!item) {
        this.writeEntry(this.openArchive(), entry);
        this.writeEntry(this.storage, entry);
        continue;
      }
      const shootItems = itemsByShootId.get(item.shootId) ?? [];
      shootItems.push(item);
      itemsByShootId.set(item.shootId, shootItems);
    }

    for (const [shootId, items] of itemsByShootId) {
      const isDone = readJson<Shoot>(this.storage, getRecordKey('shoot', shootId))?.state === 'done';
      if (isDone) this.archiveItems(shootId, items);
      else for (const item of items) writeJson(this.storage, getRecordKey('shootItem', item.id), item);
    }
  }

  /** The index is written first and the active copy removed last, so that a crash loses no item. */
  private archiveItems(shootId: string, items: readonly ShootItem[]): void {
    if (items.length === 0) return;
    const archive = this.openArchive();
    const indexedIds = readJson<string[]>(archive, getItemIndexKey(shootId)) ?? [];
    writeJson(archive, getItemIndexKey(shootId), [
      ...new Set([...indexedIds, ...items.map((item) => item.id)]),
    ]);
    for (const item of items) {
      const key = getRecordKey('shootItem', item.id);
      writeJson(archive, key, item);
      this.storage.remove(key);
    }
  }

  private writeEntry(storage: KeyValueStorage, { entity, id, record }: RecordEntry): void {
    if (record) writeJson(storage, getRecordKey(entity, id), record);
    else storage.remove(getRecordKey(entity, id));
  }

  private listActiveKeys(): string[] {
    return this.storage.listKeys().filter((key) => key.startsWith(RECORD_PREFIX));
  }
}
