import assert from 'node:assert/strict';
import { RuleError } from '../../src/features/records/RuleError';
import { Chooser } from './Chooser';
import { assertFlagsAgreeWithWrapResults, ShootStateWatcher } from './invariants';
import { readAccount } from './readAccount';
import { ACTIONS, DEVICE_COUNT } from './schedule';
import { buildSeedChanges } from './seedAccount';
import { SimulatedDevice, StorageFaultError } from './SimulatedDevice';
import { SimulatedServer } from './SimulatedServer';

const MAX_SETTLE_CYCLE_COUNT = 30;

const hasQueuedWrites = (device: SimulatedDevice) => device.account.store.state.getState().queuedCount > 0;

/** Jest's sandbox gives parsed JSON and object literals different prototypes, which `deepEqual` compares. */
const assertSameAccount = (actual, expected) =>
  assert.deepEqual(structuredClone(actual), structuredClone(expected));

/** Runs one schedule on three devices of a new account. It throws when an invariant fails. */
export class Simulation {
  /** The actions that made at least one write. */
  readonly committedActionNames = new Set<string>();

  private readonly server;
  private readonly devices: SimulatedDevice[];
  private readonly watchers = Array.from({ length: DEVICE_COUNT }, () => new ShootStateWatcher());
  private readonly deletedShootIds = new Set<string>();

  constructor(serverUrl: string) {
    this.server = new SimulatedServer(serverUrl);
    this.devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(this.server));
  }

  async run(schedule) {
    await this.seedDevices();
    for (const step of schedule) {
      this.server.time += step.elapsedMs;
      await this.runStep(step);
    }
    await this.settle();
    await this.assertConvergence();
  }

  act(device: SimulatedDevice, { name, numbers }) {
    if (!device.account) device.session.continueOffline();
    const commit = (changes) => {
      device.commit(changes);
      if (changes.length > 0) this.committedActionNames.add(name);
      for (const { entity, id, operation } of changes)
        if (entity === 'shoot' && operation === 'delete') this.deletedShootIds.add(id);
    };
    const { records } = device.account.store;
    const now = new Date(this.server.time + device.clockSkewMs);
    ACTIONS[name]({ records, commit, chooser: new Chooser(numbers), userId: this.server.userId, now });
  }

  sync(device: SimulatedDevice, { faultsByMethod, storageFault }) {
    if (storageFault) this.failStorage(device, { storageFault });
    return device.sync(faultsByMethod);
  }

  failStorage(device: SimulatedDevice, { storageFault }) {
    device.storageFault = { ...storageFault };
  }

  setOnline(device: SimulatedDevice, { isOnline }) {
    device.network.isOnline = isOnline;
  }

  setClock(device: SimulatedDevice, { skewMs }) {
    device.clockSkewMs = skewMs;
  }

  async deliverLateMessages(device: SimulatedDevice) {
    await device.finishCycle();
    await device.network.deliverLateRequests();
  }

  restart(device: SimulatedDevice) {
    return device.restart();
  }

  /** The devices start with one session, so this can end it for all three. */
  async revokeSession(device: SimulatedDevice) {
    const token = device.account?.token;
    if (token) await this.server.request('post', '/auth/logout', { token }).catch(() => undefined);
  }

  async signIn(device: SimulatedDevice) {
    if (!device.account?.token) device.session.signIn(await this.server.createSession());
  }

  private async seedDevices() {
    const session = await this.server.createSession();
    for (const device of this.devices) device.session.signIn(session);
    this.devices[0].commit(buildSeedChanges());
    for (const device of this.devices) await device.sync();
  }

  private async runStep(step) {
    const device = this.devices[step.deviceIndex];
    try {
      await this[step.type](device, step);
    } catch (error) {
      if (!(error instanceof RuleError || error instanceof StorageFaultError)) throw error;
    }
    if (device.hasCrashed) await device.restart();
    this.assertNoShootMovedBackward(step.deviceIndex);
  }

  private assertNoShootMovedBackward(deviceIndex: number) {
    const records = this.devices[deviceIndex].account?.store.records;
    if (records) this.watchers[deviceIndex].assertNoShootMovedBackward(records, this.deletedShootIds);
  }

  /** Ends every fault, and runs cycles until each device has pushed its queue and pulled the others'. */
  private async settle() {
    this.server.time += 1_000;
    for (const device of this.devices) {
      device.storageFault = undefined;
      device.network.isOnline = true;
      await this.deliverLateMessages(device);
    }
    const staleDevices = new Set(this.devices);
    for (let cycleCount = 0; staleDevices.size > 0; cycleCount += 1) {
      assert(cycleCount < MAX_SETTLE_CYCLE_COUNT, 'The devices do not settle');
      const [device] = staleDevices;
      await this.signIn(device);
      if (hasQueuedWrites(device)) for (const other of this.devices) staleDevices.add(other);
      await device.sync();
      // A pull can queue a write, and a cycle can find that the session has ended.
      if (device.account && !hasQueuedWrites(device)) staleDevices.delete(device);
    }
  }

  private async assertConvergence() {
    const { oracle, failures } = this.server;
    assert.equal(failures.length, 0, `The server refused a valid action: ${JSON.stringify(failures)}`);
    const expectedAccount = oracle.getAccount();

    const newDevice = new SimulatedDevice(this.server);
    newDevice.session.signIn({
      token: this.devices[0].account.token,
      user: this.devices[0].account.store.state.getState().user,
    });
    await newDevice.sync();
    assertSameAccount(readAccount(newDevice.account.store), expectedAccount);
    assertFlagsAgreeWithWrapResults(newDevice.account.store.records, oracle);

    for (const [deviceIndex, device] of this.devices.entries()) {
      const lostWrites = device.committedWrites.filter((write) => !oracle.hasReceived(write.id));
      assert.equal(lostWrites.length, 0, `Writes never reached the server: ${JSON.stringify(lostWrites)}`);
      this.assertNoShootMovedBackward(deviceIndex);
      assertSameAccount(readAccount(device.account.store), expectedAccount);

      await device.restart();
      const { queuedCount, rejectedWrites } = device.account.store.state.getState();
      assert.equal(queuedCount + rejectedWrites.length, 0, 'A settled device has queued or rejected writes');
      assertSameAccount(readAccount(device.account.store), expectedAccount);
    }
  }
}
