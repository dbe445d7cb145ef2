import { getGearStatus } from '../../src/features/gear/gearStatus';
import { packItem, unpackItem } from '../../src/features/packing/packingChanges';
import { deleteShoot, updateShoot } from '../../src/features/shoots/shootChanges';
import { getShootDraft } from '../../src/features/shoots/shootDraft';
import { listShootItems } from '../../src/features/shoots/shootState';
import { flagAtWrap, markReturned } from '../../src/features/wrap/wrapChanges';
import { listWrappedItems } from '../../src/features/wrap/wrapProgress';
import { LIMITS } from '../../src/services/api/generated/constants';
import { buildGear, buildShoot, buildShootItem, getTimeFromNow } from '../builders';
import { startTestServer } from '../startTestServer';
import { readAccount } from './readAccount';
import { SimulatedDevice, StorageFaultError } from './SimulatedDevice';
import { SimulatedServer } from './SimulatedServer';

const gear = buildGear();
const shoot = buildShoot();
const item = buildShootItem(shoot, gear);

let serverProcess;
let server: SimulatedServer;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

const getRecords = (device: SimulatedDevice) => device.account.store.records;
const getItem = (device: SimulatedDevice) => getRecords(device).get('shootItem', item.id);

/** Commits an action a second after the previous one. */
function commit(device: SimulatedDevice, getChanges) {
  server.time += 1_000;
  device.commit(getChanges(getRecords(device)));
}

async function syncInOrder(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.sync();
}

const pack = (records) => packItem(records, item.id);

function removeItem(records) {
  const draft = getShootDraft(records, shoot.id);
  return updateShoot(records, shoot.id, draft, { ...draft, lines: [] });
}

beforeAll(async () => {
  serverProcess = await startTestServer();
});
afterAll(() => serverProcess.stop());

beforeEach(async () => {
  server = new SimulatedServer(serverProcess.url);
  [phone, tablet] = [new SimulatedDevice(server), new SimulatedDevice(server)];
  for (const device of [phone, tablet]) device.session.signIn(await server.createSession());
  phone.commit([gear, shoot, item]);
  await syncInOrder(phone, tablet);
});

it('items packed while an older pull is in flight stay packed', async () => {
  commit(tablet, (records) => {
    const draft = getShootDraft(records, shoot.id);
    return updateShoot(records, shoot.id, draft, {
      ...draft,
      lines: [{ ...draft.lines[0], required: false }],
    });
  });
  await tablet.sync();
  await phone.sync({ get: 'lateReply' });

  commit(phone, pack);
  await phone.finishCycle();

  expect(getItem(phone)).toMatchObject({ packed: true, required: false });
  await syncInOrder(phone, tablet);
  expect(getItem(tablet).packed).toBe(true);
});

it('an item removed offline stays removed', async () => {
  commit(phone, removeItem);
  await phone.restart();
  phone.account.store.clearCursor();

  await phone.sync({ post: 'lostRequest' });
  expect(getItem(phone)).toBeUndefined();

  await syncInOrder(phone, tablet);
  expect([getItem(phone), getItem(tablet)]).toEqual([undefined, undefined]);
});

describe.each(['earlier', 'later'])('when the %s result arrives first', (firstArrival) => {
  const setResult = (result) => (records) =>
    result === 'returned'
      ? markReturned(records, item.id)
      : flagAtWrap(records, item.id, { kind: result, note: null, at: getTimeFromNow(0) });

  it.each([
    ['returned', 'damaged', 'damaged'],
    ['damaged', 'returned', 'ok'],
    ['missing', 'damaged', 'damaged'],
  ])(
    'gear status agrees with the wrap result when two devices wrap at once: %s, then %s',
    async (earlierResult, laterResult, expectedStatus) => {
      commit(phone, pack);
      await syncInOrder(phone, tablet);

      commit(phone, setResult(earlierResult));
      commit(tablet, setResult(laterResult));
      await syncInOrder(...(firstArrival === 'earlier' ? [phone, tablet, phone] : [tablet, phone, tablet]));

      for (const device of [phone, tablet]) {
        expect(getItem(device).wrapResult).toBe(laterResult);
        expect(getGearStatus(getRecords(device), gear.id)).toBe(expectedStatus);
      }
    },
  );
});

it.each(['packing', 'removal'])(
  'a stale removal cannot take packed gear off the wrap when the %s arrives first',
  async (firstArrival) => {
    commit(phone, pack);
    commit(tablet, removeItem);

    await syncInOrder(...(firstArrival === 'packing' ? [phone, tablet] : [tablet, phone, phone, tablet]));

    for (const device of [phone, tablet])
      expect(listWrappedItems(listShootItems(getRecords(device), shoot.id))).toMatchObject([{ id: item.id }]);
  },
);

it('an item that was unpacked and then removed stays removed', async () => {
  commit(phone, pack);
  await syncInOrder(phone, tablet);

  commit(tablet, (records) => unpackItem(records, item.id));
  commit(tablet, removeItem);
  await syncInOrder(tablet, phone);

  expect(getItem(phone)).toBeUndefined();
});

it('a deleted shoot stays deleted when another device packs for it', async () => {
  commit(tablet, () => deleteShoot(shoot.id));
  commit(phone, pack);

  await syncInOrder(tablet, phone);

  expect(getRecords(phone).list('shoot')).toEqual([]);
  expect(phone.account.store.listQueuedWrites()).toEqual([]);
});

it("a week's offline queue drains in batches", async () => {
  for (let shootIndex = 0; shootIndex < 70; shootIndex += 1) {
    const newShoot = buildShoot();
    const items = Array.from({ length: 40 }, () => buildShootItem(newShoot, buildGear()));
    commit(phone, () => [newShoot, ...items]);
    for (const { id } of items) commit(phone, (records) => packItem(records, id));
  }
  const expectedRecords = readAccount(phone.account.store).records;
  const requestSpy = jest.spyOn(server, 'request');

  await syncInOrder(phone, tablet);

  const changeCounts = requestSpy.mock.calls
    .filter(([method]) => method === 'post')
    .map(([, , { body }]) => body.writes.flatMap((write) => write.changes).length);
  expect(changeCounts.length).toBeGreaterThan(1);
  expect(Math.max(...changeCounts)).toBeLessThanOrEqual(LIMITS.changesPerPush);
  expect(phone.account.store.listQueuedWrites()).toEqual([]);
  expect(readAccount(tablet.account.store).records).toEqual(expectedRecords);
});

it('one rejected write blocks nothing', async () => {
  commit(phone, () => [buildGear({ name: 'NUL \0' })]);
  commit(phone, pack);

  await syncInOrder(phone, tablet);

  expect(getItem(tablet).packed).toBe(true);
  expect(getRecords(phone).list('gearItem')).toHaveLength(1);
  expect(phone.account.store.state.getState()).toMatchObject({
    queuedCount: 0,
    rejectedWrites: [{ error: { code: 'invalid_write' } }],
  });
});

it('a full disk gives an error and leaves the item unpacked on every device', async () => {
  phone.storageFault = { kind: 'diskFull', remainingWriteCount: 0 };

  expect(() => commit(phone, pack)).toThrow(StorageFaultError);

  await syncInOrder(phone, tablet);
  expect([getItem(phone).packed, getItem(tablet).packed]).toEqual([false, false]);
});

it('sends the work of an ended session after the next sign-in', async () => {
  await server.request('post', '/auth/logout', { token: phone.account.token });
  commit(phone, pack);
  await phone.sync();
  expect(phone.account).toBeNull();

  phone.session.signIn(await server.createSession());
  await syncInOrder(phone, tablet);

  expect(getItem(tablet).packed).toBe(true);
});
