import { randomUUID } from 'node:crypto';
import { buildGear, buildKit, buildKitItem } from '../../../test/builders';
import { buildEvent } from '../../../test/fakes/calendarServices';
import { FakeEventSource } from '../../../test/fakes/FakeEventSource';
import { MemoryStorageProvider } from '../../../test/fakes/memoryStorage';
import { startTestServer } from '../../../test/startTestServer';
import { createHttpApi } from '../../services/api/createHttpApi';
import { openAccount } from '../../services/session/Account';
import { packItem } from '../packing/packingChanges';
import { getImportedShootId, getShootItemId } from '../records/naturalIds';
import { deleteShoot, setLockboxCode } from '../shoots/shootChanges';
import { listShootItems } from '../shoots/shootState';
import { importEvent } from './importEvent';

const event = buildEvent({ description: 'Lockbox: 4071' });
const tripod = buildGear();
const kit = buildKit();

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Two devices of a new account on the real server. A device is offline except during `syncInOrder`. */
async function createDevices() {
  const api = createHttpApi(server.url);
  const body = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
  const { user, token } = await api.request('post', '/auth/signup', { body });
  const shootId = getImportedShootId(user.id, event.id);
  const devices = [0, 1].map(() => {
    const eventSources = { network: new FakeEventSource(), lifecycle: new FakeEventSource() };
    const services = {
      api,
      storage: new MemoryStorageProvider(),
      createId: randomUUID,
      getTime: Date.now,
      ...eventSources,
    };
    const { store, engine } = openAccount(services, user, token, () => undefined);
    const { records } = store;
    return {
      store,
      engine,
      importShoot: () =>
        store.commit(importEvent(records, user.id, event, { kitId: kit.id, movesAccessCode: true })),
      packAndSetCode() {
        store.commit(packItem(records, getShootItemId(shootId, tripod.id)));
        store.commit(setLockboxCode(records, shootId, '9999'));
      },
      listShoots: () =>
        records.list('shoot').map((shoot) => ({ ...shoot, items: listShootItems(records, shoot.id) })),
    };
  });
  devices[0].store.commit([tripod, kit, buildKitItem(kit, tripod)]);
  await syncInOrder(...devices);
  return { devices, shootId };
}

async function syncInOrder(...devices) {
  for (const { engine } of devices) await engine.sync();
}

it.each([
  [0, 0],
  [0, 1],
  [1, 0],
  [1, 1],
])(
  'keeps one shoot with the packing and code of device %i when device %i syncs first',
  async (editorIndex, firstIndex) => {
    const { devices } = await createDevices();
    devices.forEach((device, index) => {
      device.importShoot();
      if (index === editorIndex) device.packAndSetCode();
    });

    await syncInOrder(devices[firstIndex], devices[1 - firstIndex], devices[firstIndex]);

    for (const device of devices)
      expect(device.listShoots()).toMatchObject([
        { state: 'packing', lockboxCode: '9999', items: [{ packed: true }] },
      ]);
  },
);

it('imports a deleted shoot again with none of its earlier state', async () => {
  const { devices, shootId } = await createDevices();
  const [first, second] = devices;
  first.importShoot();
  first.packAndSetCode();
  first.store.commit(deleteShoot(shootId));
  await syncInOrder(first, second);

  second.importShoot();
  await syncInOrder(second, first);

  for (const device of devices)
    expect(device.listShoots()).toMatchObject([
      { state: 'planned', lockboxCode: '4071', items: [{ packed: false }] },
    ]);
});
