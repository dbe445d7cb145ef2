import { buildGear } from '../../../test/builders';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { FakeEventSource } from '../../../test/fakes/FakeEventSource';
import { openTestStore } from '../../../test/openTestStore';
import { ApiError } from '../api/Api';
import { SyncEngine } from './SyncEngine';
import { getBackoffMs, SyncScheduler } from './SyncScheduler';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function startScheduler(api = new FakeApi()) {
  const store = openTestStore();
  const engine = new SyncEngine({ store, api, getTime: () => Date.now() });
  const [network, lifecycle] = [new FakeEventSource(), new FakeEventSource()];
  const scheduler = new SyncScheduler({ engine, store, network, lifecycle });
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);

  /** Returns the number of cycles that run in the next `milliseconds`. */
  async function countCycles(milliseconds: number) {
    api.requests.length = 0;
    await jest.advanceTimersByTimeAsync(milliseconds);
    return api.requests.filter(({ route }) => route === 'get /sync').length;
  }
  return { api, store, network, lifecycle, scheduler, countCycles };
}

it('syncs at start and then every minute', async () => {
  const { store, countCycles } = await startScheduler();

  expect(store.cursor).not.toBeNull();
  expect(await countCycles(180_000)).toBe(3);
});

it('sends a burst of writes in one cycle', async () => {
  const { api, store, countCycles } = await startScheduler();

  store.commit([buildGear()]);
  await jest.advanceTimersByTimeAsync(200);
  store.commit([buildGear()]);

  expect(await countCycles(1_000)).toBe(1);
  expect(api.records.list('gearItem')).toHaveLength(2);
});

it('sends a write that is made during a cycle soon after it', async () => {
  const { api, store } = await startScheduler();
  api.delayMs = 100;
  store.commit([buildGear()]);
  await jest.advanceTimersByTimeAsync(450);

  store.commit([buildGear()]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(api.records.list('gearItem')).toHaveLength(2);
});

it('polls every five seconds while a screen asks for it', async () => {
  const { scheduler, countCycles } = await startScheduler();
  const release = scheduler.requestFastPolling();
  await countCycles(1_000);
  expect(await countCycles(20_000)).toBe(4);

  release();

  expect(await countCycles(60_000)).toBe(1);
});

it('pushes on entering the background, and does not poll there', async () => {
  const { api, store, lifecycle, countCycles } = await startScheduler();
  store.commit([buildGear()]);

  lifecycle.emit(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.records.list('gearItem')).toHaveLength(1);
  expect(await countCycles(600_000)).toBe(0);
});

it('syncs on entering the foreground', async () => {
  const { lifecycle, countCycles } = await startScheduler();
  lifecycle.emit(false);

  lifecycle.emit(true);

  expect(await countCycles(0)).toBe(1);
});

it('syncs on reconnect without waiting for the backoff', async () => {
  const { api, store, network } = await startScheduler();
  api.isOffline = true;
  store.commit([buildGear()]);
  await jest.advanceTimersByTimeAsync(600_000);

  api.isOffline = false;
  network.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.listQueuedWrites()).toEqual([]);
});

it('waits for Retry-After through writes, reconnects and foregrounding', async () => {
  const api = new FakeApi();
  api.handlers['get /sync'] = () => {
    throw new ApiError('rate_limited', 'wait', 429, 120_000);
  };
  const { store, network, lifecycle, countCycles } = await startScheduler(api);

  store.commit([buildGear()]);
  network.emit(true);
  lifecycle.emit(false);
  lifecycle.emit(true);

  expect(await countCycles(119_000)).toBe(0);
  expect(await countCycles(1_000)).toBe(1);
});

it('runs no cycle after it is stopped', async () => {
  const { store, network, scheduler, countCycles } = await startScheduler();

  scheduler.stop();
  store.commit([buildGear()]);
  network.emit(true);

  expect(await countCycles(600_000)).toBe(0);
});

it.each([
  [1, 2_000],
  [2, 4_000],
  [5, 32_000],
  [2_000, 60_000],
])('backs off after failure %d by a random half to all of %d ms', (failureCount, ceilingMs) => {
  const delays = Array.from({ length: 50 }, () => getBackoffMs(failureCount, null));

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(ceilingMs / 2);
  expect(Math.max(...delays)).toBeLessThanOrEqual(ceilingMs);
  expect(new Set(delays).size).toBeGreaterThan(1);
});
