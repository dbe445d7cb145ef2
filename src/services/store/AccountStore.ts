import { createStore } from 'zustand/vanilla';
import { RuleError } from '../../features/records/RuleError';
import type { RecordChange, RecordReader, ShootItem, SyncWrite, User } from '../../features/records/types';
import { listShootItems } from '../../features/shoots/shootState';
import type { ApiSchemas } from '../api/Api';
import { LIMITS } from '../api/generated/constants';
import { readJson, writeJson } from '../storage/KeyValueStorage';
import type { AccountStorage } from './accountStorage';
import { type RecordEntry, RecordStorage } from './RecordStorage';
import { RecordTables } from './RecordTables';
import { WriteQueue } from './WriteQueue';
import { WriteReplay } from './WriteReplay';

const CHECKPOINT_KEY = 'checkpoint';

export type RejectedWrite = SyncWrite & { error: ApiSchemas['ErrorDetail'] };

/** What the last complete pull established. */
export type Checkpoint = {
  /** Without a cursor, the next pull replaces every confirmed record. */
  cursor: string | null;
  user: User;
  /** The server's time at that pull, in epoch milliseconds. No confirmed record is later. */
  serverTime: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
};

export type AccountState = {
  user: User;
  /** The server's count plus the clean runs that are still queued. */
  cleanRunCount: number;
  queuedCount: number;
  rejectedWrites: RejectedWrite[];
  /** Device time, or `null` before the first complete pull. */
  lastSyncedAt: number | null;
};

type Options = { storage: AccountStorage; user: User; createId(): string; getTime(): number };

/** One account's data on this device: the confirmed records, with the queued writes replayed on top. */
export class AccountStore {
  private readonly tables = new RecordTables();
  private readonly replay = new WriteReplay(this.tables);
  private readonly recordStorage: RecordStorage;
  private readonly queue: WriteQueue;
  private readonly rejectedQueue: WriteQueue<RejectedWrite>;
  /** The done shoots whose archived items are not in `tables`. */
  private readonly unloadedShootIds = new Set<string>();
  private checkpoint: Checkpoint;
  private lastWriteTime = 0;

  /** Changes on every commit and pull, which is also when `records` changes. */
  readonly state;

  readonly records: RecordReader = {
    get: (entity, id) => this.tables.get(entity, id),
    list: (entity) => this.tables.list(entity),
    listBy: (entity, fieldName, parentId) => {
      if (entity === 'shootItem') this.loadArchivedItems(parentId);
      return this.tables.listBy(entity, fieldName, parentId);
    },
  };

  constructor(private readonly options: Options) {
    const { storage, user } = options;
    this.recordStorage = new RecordStorage(storage.main, storage.openArchive);
    this.queue = new WriteQueue(storage.main, 'queued:');
    this.rejectedQueue = new WriteQueue(storage.main, 'rejected:');
    this.checkpoint = readJson(storage.main, CHECKPOINT_KEY) ?? {
      cursor: null,
      user,
      serverTime: 0,
      clockOffsetMs: 0,
    };
    this.rebase(() => this.loadActiveRecords());
    this.state = createStore<AccountState>(() => this.getState());
  }

  get cursor(): string | null {
    return this.checkpoint.cursor;
  }

  listQueuedWrites(): SyncWrite[] {
    return this.queue.list();
  }

  /** Stores `changes` as one write, then shows them. If the storage fails, it throws and nothing changes. */
  commit(changes: RecordChange[]): void {
    if (changes.length === 0) return;
    if (changes.length > LIMITS.changesPerWrite) {
      throw new RuleError(`That is too much to save at once. The limit is ${LIMITS.changesPerWrite} items.`);
    }
    const { serverTime, clockOffsetMs } = this.checkpoint;
    const time = Math.max(this.options.getTime() + clockOffsetMs, serverTime + 1, this.lastWriteTime + 1);
    const write = { id: this.options.createId(), updatedAt: new Date(time).toISOString(), changes };
    this.queue.add(write);
    this.replayWrite(write);
    this.publishState();
  }

  /** Stores a complete pull, then its checkpoint, and only then drops the writes that it contains. */
  storePull(entries: RecordEntry[], checkpoint: Checkpoint, acknowledgedWriteIds: string[]): void {
    const storeCheckpoint = () => {
      this.setCheckpoint(checkpoint);
      for (const writeId of acknowledgedWriteIds) this.queue.remove(writeId);
    };
    const isReplacement = this.checkpoint.cursor === null;
    if (!isReplacement && entries.length === 0 && acknowledgedWriteIds.length === 0) storeCheckpoint();
    else {
      this.rebase(() => {
        this.recordStorage.store(entries, (shootId) => listShootItems(this.tables, shootId));
        if (isReplacement) {
          this.recordStorage.removeAllExcept(entries);
          this.loadActiveRecords();
        } else this.loadEntries(entries);
        storeCheckpoint();
      });
    }
    this.publishState();
  }

  rejectWrite(write: SyncWrite, error: RejectedWrite['error']): void {
    this.rejectedQueue.add({ ...write, error });
    this.rebase(() => this.queue.remove(write.id));
    this.publishState();
  }

  dismissRejectedWrite(writeId: string): void {
    this.rejectedQueue.remove(writeId);
    this.publishState();
  }

  /** Makes the next pull replace every confirmed record. The queue is kept. */
  clearCursor(): void {
    this.setCheckpoint({ ...this.checkpoint, cursor: null });
  }

  private setCheckpoint(checkpoint: Checkpoint): void {
    writeJson(this.options.storage.main, CHECKPOINT_KEY, checkpoint);
    this.checkpoint = checkpoint;
  }

  /** Runs `action` while `tables` holds confirmed records only. */
  private rebase(action: () => void): void {
    this.replay.undoAll();
    try {
      action();
    } finally {
      this.lastWriteTime = 0;
      for (const write of this.queue.list()) this.replayWrite(write);
    }
  }

  private replayWrite(write: SyncWrite): void {
    this.replay.apply(write);
    this.lastWriteTime = Date.parse(write.updatedAt);
  }

  private loadActiveRecords(): void {
    const entries = this.recordStorage.readActive();
    this.tables.clear();
    this.unloadedShootIds.clear();
    this.loadEntries(entries);
    // The server still has the unreadable records, and a full pull brings them back.
    if (entries.some((entry) => !entry.record)) this.checkpoint = { ...this.checkpoint, cursor: null };
  }

  private loadEntries(entries: RecordEntry[]): void {
    for (const { entity, id, record } of entries) {
      if (entity === 'shootItem') continue;
      this.tables.set(entity, id, record);
      if (entity !== 'shoot') continue;
      if (this.tables.get('shoot', id)?.state === 'done') this.unloadedShootIds.add(id);
      else this.unloadedShootIds.delete(id);
    }
    for (const { entity, id, record } of entries) {
      if (entity !== 'shootItem') continue;
      const isArchived = record !== undefined && this.unloadedShootIds.has((record as ShootItem).shootId);
      if (!isArchived || this.tables.get(entity, id)) this.tables.set(entity, id, record);
    }
  }

  private loadArchivedItems(shootId: string): void {
    if (!this.unloadedShootIds.delete(shootId)) return;
    this.rebase(() => {
      for (const item of this.recordStorage.readArchivedItems(shootId))
        this.tables.set('shootItem', item.id, item);
    });
  }

  private getState(): AccountState {
    const { user, serverTime, clockOffsetMs } = this.checkpoint;
    return {
      user,
      cleanRunCount: user.cleanRunCount + this.replay.cleanRunCount,
      queuedCount: this.queue.size,
      rejectedWrites: this.rejectedQueue.list(),
      lastSyncedAt: serverTime === 0 ? null : serverTime - clockOffsetMs,
    };
  }

  private publishState(): void {
    this.state.setState(this.getState());
  }
}
