import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { RecordChange, SyncWrite } from '../../src/features/records/types';
import { SessionManager } from '../../src/services/session/SessionManager';
import { FakeEventSource } from '../fakes/FakeEventSource';
import { createMemorySecureStorage, MemoryStorageProvider } from '../fakes/memoryStorage';
import { FaultyNetwork } from './FaultyNetwork';
import { assertFieldGroupsAreWhole } from './invariants';
import type { SimulatedServer } from './SimulatedServer';

/** `crash` ends the process at a storage write. `diskFull` fails that write, and the process goes on. */
export type StorageFault = { kind: 'crash' | 'diskFull'; remainingWriteCount: number };

export class StorageFaultError extends Error {}

/** The app's real session, store and engine, on a storage, a clock and a network that can fail. */
export class SimulatedDevice {
  readonly network;
  /** The writes that the user saw succeed. */
  readonly committedWrites: SyncWrite[] = [];
  clockSkewMs = 0;
  storageFault: StorageFault | undefined;
  hasCrashed = false;
  session: SessionManager;

  private readonly services;
  /** The `updatedAt` of each confirmed record on this device's disk. */
  private readonly storedTimesById = new Map<string, number>();
  private runningCycle = Promise.resolve();

  constructor(server: SimulatedServer) {
    this.network = new FaultyNetwork(server);
    const storage = new MemoryStorageProvider();
    storage.beforeWrite = (_operation, key) => this.handleStorageWrite(key);
    this.services = {
      api: this.network,
      storage,
      secureStorage: createMemorySecureStorage(),
      network: new FakeEventSource(),
      lifecycle: new FakeEventSource(),
      createId: randomUUID,
      getTime: () => server.time + this.clockSkewMs,
    };
    this.session = new SessionManager(this.services);
  }

  get account() {
    return this.session.state.getState().account;
  }

  commit(changes: RecordChange[]) {
    if (changes.length === 0) return;
    const { store } = this.account;
    store.commit(changes);
    const write = store.listQueuedWrites().at(-1);
    this.committedWrites.push(write);
    assertFieldGroupsAreWhole(write);
    for (const { entity, id } of changes) {
      const isLater = Date.parse(write.updatedAt) > (this.storedTimesById.get(id) ?? 0);
      assert(isLater, `A write at ${write.updatedAt} is not later than the ${entity} that it changes`);
    }
  }

  /** Resolves when the cycle ends, or when the network holds one of its replies back. */
  async sync(faultsByMethod = {}) {
    await this.finishCycle();
    if (!this.account || this.hasCrashed) return;
    this.network.faultsByMethod = { ...faultsByMethod };
    const replyHeld = new Promise((resolve) => (this.network.onReplyHeld = resolve));
    this.runningCycle = this.account.engine.sync();
    await Promise.race([this.runningCycle, replyHeld]);
  }

  /** Delivers a reply that is held back, and lets its cycle end. */
  async finishCycle() {
    this.network.faultsByMethod = {};
    this.network.releaseReply?.();
    await this.runningCycle;
  }

  /** Ends the process, and starts a new one on the same storage. */
  async restart() {
    this.account?.engine.stop();
    await this.finishCycle();
    this.storageFault = undefined;
    this.hasCrashed = false;
    this.session = new SessionManager(this.services);
  }

  private handleStorageWrite(key: string) {
    const fault = this.storageFault;
    if (this.hasCrashed || fault?.remainingWriteCount === 0) {
      this.hasCrashed ||= fault.kind === 'crash';
      if (this.hasCrashed) this.account?.engine.stop();
      this.storageFault = undefined;
      throw new StorageFaultError(`Simulated storage fault at key "${key}"`);
    }
    if (fault) fault.remainingWriteCount -= 1;
    const [prefix, , id] = key.split(':');
    if (prefix === 'record') this.storedTimesById.set(id, this.network.pulledTimesById.get(id));
  }
}
