import { type KeyValueStorage, readJson, writeJson } from '../storage/KeyValueStorage';

const CLOCK_KEY = 'clock';

type ClockState = {
  /** The server's time at the last pull, in epoch milliseconds. No confirmed record is later. */
  serverTime: number;
  /** The server's clock minus the device's. */
  offsetMs: number;
};

/** Gives each write its `updatedAt`, on the server's clock, however wrong the device's clock is. */
export class WriteClock {
  private state: ClockState;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getDeviceTime: () => number,
  ) {
    this.state = readJson(storage, CLOCK_KEY) ?? { serverTime: 0, offsetMs: 0 };
  }

  synchronize(serverTime: number, deviceTime: number): void {
    const state = { serverTime, offsetMs: serverTime - deviceTime };
    writeJson(this.storage, CLOCK_KEY, state);
    this.state = state;
  }

  /** Returns a time that is later than `previousTime` and than every confirmed record. */
  getTimeAfter(previousTime: number): number {
    const { serverTime, offsetMs } = this.state;
    return Math.max(this.getDeviceTime() + offsetMs, serverTime + 1, previousTime + 1);
  }
}
