import { buildGear, buildShoot, buildShootItem } from '../../../test/builders';
import { MemoryStorageProvider } from '../../../test/fakes/memoryStorage';
import { buildEntry, buildTombstone, openTestStore, storePull, TEST_USER } from '../../../test/openTestStore';
import { updateRecord } from '../../features/records/changes';
import { listShootItems } from '../../features/shoots/shootState';

const MAIN_NAME = `account-${TEST_USER.id}`;
const ARCHIVE_NAME = `archive-${TEST_USER.id}`;

const shoot = buildShoot({ state: 'wrapping' });
const drone = buildShootItem(shoot, buildGear({ name: 'Drone' }));
const tripod = buildShootItem(shoot, buildGear({ name: 'Tripod' }));
const doneShootEntry = buildEntry(shoot, { state: 'done' });

const listItemNames = (store) =>
  listShootItems(store.records, shoot.id)
    .map((item) => item.nameSnapshot)
    .sort();

let provider: MemoryStorageProvider;

async function openStoreWithOpenShoot() {
  provider = new MemoryStorageProvider();
  const store = openTestStore(provider);
  await storePull(
    store,
    [shoot, drone, tripod].map((create) => buildEntry(create)),
  );
  return store;
}

/** Returns a store that has just started, and so has not read the archive. */
async function openStoreWithDoneShoot() {
  await storePull(await openStoreWithOpenShoot(), [doneShootEntry]);
  return openTestStore(provider);
}

it('does not open the archive at start-up', async () => {
  await openStoreWithDoneShoot();
  const openSpy = jest.spyOn(provider, 'open');

  openTestStore(provider);

  expect(openSpy.mock.calls).toEqual([[MAIN_NAME]]);
  expect([...provider.valuesByName.get(MAIN_NAME).keys()].join()).not.toContain('shootItem');
});

it("reads a done shoot's items when they are listed", async () => {
  expect(listItemNames(await openStoreWithDoneShoot())).toEqual(['Drone', 'Tripod']);
});

it('keeps the identity of the items when their shoot becomes done', async () => {
  const store = await openStoreWithOpenShoot();
  const items = listShootItems(store.records, shoot.id);

  await storePull(store, [doneShootEntry]);

  expect(listShootItems(store.records, shoot.id)).toBe(items);
});

it('loses no item when a crash at any write interrupts the move to the archive', async () => {
  for (let writeCount = 0; writeCount < 8; writeCount += 1) {
    const store = await openStoreWithOpenShoot();
    provider.failAfter(writeCount);
    await expect(storePull(store, [doneShootEntry])).rejects.toThrow();
    provider.clearFault();
    expect(listItemNames(openTestStore(provider))).toEqual(['Drone', 'Tripod']);

    await storePull(openTestStore(provider), [doneShootEntry]);

    expect(listItemNames(openTestStore(provider))).toEqual(['Drone', 'Tripod']);
  }
});

it('applies late changes to archived items', async () => {
  const store = await openStoreWithDoneShoot();
  const lateItem = buildShootItem(shoot, buildGear({ name: 'Flash' }));

  await storePull(store, [
    buildEntry(lateItem),
    buildEntry(drone, { nameSnapshot: 'Mavic' }),
    buildTombstone(tripod),
  ]);

  expect(listItemNames(store)).toEqual(['Flash', 'Mavic']);
  expect(listItemNames(openTestStore(provider))).toEqual(['Flash', 'Mavic']);
  expect(store.cursor).not.toBeNull();
});

it('replays a queued write on an archived item', async () => {
  const store = await openStoreWithOpenShoot();
  store.commit([updateRecord('shootItem', drone.id, { nameSnapshot: 'Mavic' })]);

  await storePull(store, [doneShootEntry]);

  expect(listItemNames(openTestStore(provider))).toEqual(['Mavic', 'Tripod']);
});

it('empties the archive of a deleted shoot', async () => {
  await storePull(await openStoreWithDoneShoot(), [shoot, drone, tripod].map(buildTombstone));

  expect(provider.valuesByName.get(ARCHIVE_NAME).size).toBe(0);
});

it('empties the archive of a shoot that a full pull lacks', async () => {
  const store = await openStoreWithDoneShoot();
  store.clearCursor();

  await storePull(store, []);

  expect(provider.valuesByName.get(ARCHIVE_NAME).size).toBe(0);
});

it('shows the items of a shoot that a restored backup has as open', async () => {
  const store = await openStoreWithDoneShoot();
  store.clearCursor();

  await storePull(store, [buildEntry(shoot), buildEntry(drone)]);

  expect(listItemNames(openTestStore(provider))).toEqual(['Drone']);
});

it.each([
  ['item', `record:shootItem:${drone.id}`, ['Tripod']],
  ['index', `items:${shoot.id}`, []],
])('repairs an unreadable archived %s with a full pull', async (_name, key, expectedNames) => {
  const store = await openStoreWithDoneShoot();
  provider.valuesByName.get(ARCHIVE_NAME).set(key, '{');
  expect(listItemNames(store)).toEqual(expectedNames);
  expect(store.cursor).toBeNull();

  await storePull(store, [doneShootEntry, buildEntry(drone), buildEntry(tripod)]);

  expect(listItemNames(store)).toEqual(['Drone', 'Tripod']);
});
