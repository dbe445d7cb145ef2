import { buildGear, buildKit, buildKitItem, buildShoot, buildShootItem } from '../../../test/builders';
import { MemoryStorageProvider } from '../../../test/fakes/memoryStorage';
import { buildEntry, buildTombstone, openTestStore, storePull, TEST_USER } from '../../../test/openTestStore';
import { updateRecord } from '../../features/records/changes';
import { RuleError } from '../../features/records/RuleError';
import { LIMITS } from '../api/generated/constants';

const YEAR_MS = 365 * 24 * 3_600_000;
const SERVER_TIME = Date.parse('2027-01-11T09:00:00Z');
const ERROR = { code: 'invalid_write', message: 'name: Too big' };

const gear = buildGear();
const renameGear = (name: string) => [updateRecord('gearItem', gear.id, { name })];
const listNames = (store) => store.records.list('gearItem').map(({ name }) => name);
const listWriteIds = (store) => store.listQueuedWrites().map(({ id }) => id);
const listWriteTimes = (store) => store.listQueuedWrites().map(({ updatedAt }) => Date.parse(updatedAt));

let provider: MemoryStorageProvider;
beforeEach(() => {
  provider = new MemoryStorageProvider();
});

async function openStoreWithGear(getTime?: () => number) {
  const store = openTestStore(provider, getTime);
  await storePull(store, [buildEntry(gear)]);
  return store;
}

describe('commit', () => {
  it('stores the write before it notifies the screens', () => {
    const store = openTestStore(provider);
    const listener = jest.fn(() => listNames(openTestStore(provider)));
    store.state.subscribe(listener);

    store.commit([gear]);

    expect(listener.mock.results).toEqual([{ type: 'return', value: ['Tripod'] }]);
  });

  it('keeps the order of writes through restarts', async () => {
    const store = await openStoreWithGear();
    for (let index = 0; index < 11; index += 1) store.commit(renameGear(`Name ${index}`));

    openTestStore(provider).commit(renameGear('Last'));

    expect(listWriteIds(openTestStore(provider)).slice(0, -1)).toEqual(listWriteIds(store));
    expect(listNames(openTestStore(provider))).toEqual(['Last']);
  });

  it('throws and changes nothing when the disk is full', async () => {
    const store = await openStoreWithGear();
    provider.fillDisk();

    expect(() => store.commit(renameGear('Monopod'))).toThrow();

    expect(listNames(store)).toEqual(['Tripod']);
    expect(store.listQueuedWrites()).toEqual([]);
  });

  it('refuses more changes than one write can hold', () => {
    const changes = Array.from({ length: LIMITS.changesPerWrite + 1 }, () => buildGear());

    expect(() => openTestStore().commit(changes)).toThrow(RuleError);
  });

  it('queues nothing for an action with no changes', () => {
    const store = openTestStore();

    store.commit([]);

    expect(store.listQueuedWrites()).toEqual([]);
  });

  it('writes one key and replaces one record, with 1,000 writes queued', async () => {
    const store = await openStoreWithGear();
    for (let index = 0; index < 1_000; index += 1) store.commit([buildKit()]);
    const kits = store.records.list('kit');
    provider.beforeWrite = jest.fn();

    store.commit(renameGear('Monopod'));

    expect(provider.beforeWrite).toHaveBeenCalledTimes(1);
    expect(store.records.list('kit')).toBe(kits);
  });
});

describe('write time', () => {
  it.each([YEAR_MS, -YEAR_MS])('is corrected for a clock that is wrong by %d ms', async (skewMs) => {
    const store = openTestStore(provider);
    await storePull(store, [], { serverTime: SERVER_TIME, receivedAt: SERVER_TIME + skewMs });
    const restartedStore = openTestStore(provider, () => SERVER_TIME + skewMs + 5_000);

    restartedStore.commit([gear]);

    expect(listWriteTimes(restartedStore)).toEqual([SERVER_TIME + 5_000]);
  });

  it('is later than the last pull and every queued write after the clock is set back', async () => {
    const getTime = () => SERVER_TIME - YEAR_MS;
    const store = openTestStore(provider, getTime);
    await storePull(store, [], { serverTime: SERVER_TIME, receivedAt: SERVER_TIME });

    store.commit([gear]);
    openTestStore(provider, getTime).commit(renameGear('Monopod'));

    expect(listWriteTimes(openTestStore(provider))).toEqual([SERVER_TIME + 1, SERVER_TIME + 2]);
  });

  it('is later than a record from a pull that a crash interrupted', async () => {
    const store = openTestStore(provider);
    provider.beforeWrite = (_operation, key) => {
      if (key === 'checkpoint') throw new Error('Simulated crash');
    };
    const times = { serverTime: SERVER_TIME, receivedAt: SERVER_TIME };
    await expect(storePull(store, [buildEntry(gear)], times)).rejects.toThrow();
    const restartedStore = openTestStore(provider, () => SERVER_TIME - YEAR_MS);

    restartedStore.commit(renameGear('Monopod'));

    expect(listWriteTimes(restartedStore)).toEqual([SERVER_TIME + 1]);
  });
});

describe('pull', () => {
  it('replays the queue on top of the pulled records', async () => {
    const store = await openStoreWithGear();
    store.commit(renameGear('Monopod'));

    await storePull(store, [buildEntry(gear, { name: 'Other', serial: 'A1' })]);

    expect(store.records.get('gearItem', gear.id)).toMatchObject({ name: 'Monopod', serial: 'A1' });
  });

  it("drops only the acknowledged writes, and shows the server's result for them", async () => {
    const store = await openStoreWithGear();
    store.commit(renameGear('Monopod'));
    store.commit([buildKit()]);
    const [acknowledgedId, queuedId] = listWriteIds(store);

    await storePull(store, [], { acknowledgedWriteIds: [acknowledgedId] });

    expect(listNames(store)).toEqual(['Tripod']);
    expect(listWriteIds(openTestStore(provider))).toEqual([queuedId]);
  });

  it('replaces the confirmed records, and not the queue, after the cursor is cleared', async () => {
    const store = await openStoreWithGear();
    store.commit([buildGear({ name: 'Queued' })]);
    store.clearCursor();

    await storePull(store, []);

    expect(listNames(store)).toEqual(['Queued']);
    expect(listNames(openTestStore(provider))).toEqual(['Queued']);
  });

  it('keeps the records and the cleared cursor when it is cleared during a pull', async () => {
    const store = await openStoreWithGear();
    const since = store.cursor;
    store.clearCursor();

    await storePull(store, [], { since });

    expect(listNames(store)).toEqual(['Tripod']);
    expect(store.cursor).toBeNull();
  });

  it('keeps fields and entities that this version does not know', async () => {
    const store = openTestStore(provider);
    await storePull(store, [buildEntry(gear, { weight: 2 }), buildEntry({ ...buildKit(), entity: 'team' })]);

    store.commit(renameGear('Monopod'));

    const { records } = openTestStore(provider);
    expect(records.get('gearItem', gear.id)).toMatchObject({ name: 'Monopod', weight: 2 });
    expect(records.list('team')).toHaveLength(1);
  });

  it('shows no child without its parent after a crash at any write', async () => {
    const [oldKit, newKit] = [buildKit(), buildKit()];
    const [oldItem, newItem] = [buildKitItem(oldKit, gear), buildKitItem(newKit, gear)];
    const entries = [
      buildTombstone(oldKit),
      buildTombstone(oldItem),
      buildEntry(newItem),
      buildEntry(newKit),
    ];

    for (let writeCount = 0; writeCount <= entries.length; writeCount += 1) {
      provider = new MemoryStorageProvider();
      const store = await openStoreWithGear();
      await storePull(store, [buildEntry(oldKit), buildEntry(oldItem)]);
      provider.failAfter(writeCount);
      await expect(storePull(store, entries)).rejects.toThrow();

      const { records } = openTestStore(provider);
      expect(records.list('kitItem').filter((item) => !records.get('kit', item.kitId))).toEqual([]);
    }
  });

  it('keeps an acknowledged write until its result is stored', async () => {
    const store = await openStoreWithGear();
    store.commit(renameGear('Monopod'));
    provider.failAfter(1);

    const overrides = { acknowledgedWriteIds: listWriteIds(store) };
    await expect(storePull(store, [buildEntry(gear, { name: 'Monopod' })], overrides)).rejects.toThrow();

    expect(listNames(openTestStore(provider))).toEqual(['Monopod']);
  });

  it('stores a large pull in chunks, and keeps a write that is made between two', async () => {
    const store = await openStoreWithGear();
    const entries = Array.from({ length: 2_500 }, () => buildEntry(buildKit()));
    const onChunkStored = jest.fn(async () => store.commit(renameGear('Monopod')));

    await storePull(store, entries, {}, onChunkStored);

    expect(onChunkStored.mock.calls).toEqual([
      [1_000, 2_500],
      [2_000, 2_500],
    ]);
    expect(store.records.list('kit')).toHaveLength(2_500);
    expect(listNames(store)).toEqual(['Monopod']);
  });
});

describe('clean-run count', () => {
  it('counts a finished shoot once, while its write is queued and after the server has it', async () => {
    const shoot = buildShoot({ state: 'wrapping' });
    const item = buildShootItem(shoot, gear, { packed: true, wrapResult: 'returned' });
    const store = openTestStore(provider);
    await storePull(store, [buildEntry(shoot), buildEntry(item)]);

    store.commit([updateRecord('shoot', shoot.id, { state: 'done' })]);
    expect(store.state.getState().cleanRunCount).toBe(1);

    await storePull(store, [buildEntry(shoot, { state: 'done' })], {
      user: { ...TEST_USER, cleanRunCount: 1 },
    });
    expect(store.state.getState()).toMatchObject({ cleanRunCount: 1, queuedCount: 1 });
  });
});

describe('rejected writes', () => {
  it('undoes a rejected write, and lists it through a restart', async () => {
    const store = await openStoreWithGear();
    store.commit(renameGear('Monopod'));
    const [write] = store.listQueuedWrites();

    store.rejectWrite(write, ERROR);

    expect(listNames(store)).toEqual(['Tripod']);
    expect(openTestStore(provider).state.getState()).toMatchObject({
      queuedCount: 0,
      rejectedWrites: [{ ...write, error: ERROR }],
    });
  });

  it('forgets a dismissed write', () => {
    const store = openTestStore(provider);
    store.commit([gear]);
    const [write] = store.listQueuedWrites();
    store.rejectWrite(write, ERROR);

    store.dismissRejectedWrite(write.id);

    expect(openTestStore(provider).state.getState().rejectedWrites).toEqual([]);
  });
});

describe('unreadable values', () => {
  const getMainValues = () => provider.valuesByName.get(`account-${TEST_USER.id}`);

  it.each(['{"id":', 'null', '7'])(
    'shows the other records beside %s, and pulls everything again',
    async (text) => {
      await storePull(await openStoreWithGear(), [buildEntry(buildGear({ name: 'Drone' }))]);
      getMainValues().set(`record:gearItem:${gear.id}`, text);

      const store = openTestStore(provider);

      expect(listNames(store)).toEqual(['Drone']);
      expect(store.cursor).toBeNull();
    },
  );

  it('keeps the other queued writes', () => {
    const store = openTestStore(provider);
    store.commit([gear]);
    store.commit([buildGear({ name: 'Drone' })]);
    getMainValues().set('queued:000000000000', '{"id":');

    expect(listNames(openTestStore(provider))).toEqual(['Drone']);
  });
});

it('reads no gear from storage to list the shoots', async () => {
  await openStoreWithGear();
  const readValue = jest.spyOn(provider.valuesByName.get(`account-${TEST_USER.id}`), 'get');

  openTestStore(provider).records.list('shoot');

  expect(readValue).toHaveBeenCalled();
  expect(readValue).not.toHaveBeenCalledWith(expect.stringContaining(gear.id));
});
