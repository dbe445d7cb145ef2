import { expect, it } from 'vitest';
import {
  buildDelete,
  buildGear,
  buildShoot,
  buildShootItem,
  buildUpdate,
  buildWrite,
  findRecord,
} from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const { signUp } = await startTestServer();

const shoot = buildShoot({ state: 'wrapping' });
const item = buildShootItem(shoot, { packed: true, wrapResult: 'returned' });
const finish = buildUpdate(shoot, { state: 'done' });

async function createWrappedAccount() {
  const account = await signUp();
  await account.push(buildWrite(1, shoot, item, buildShootItem(shoot, { required: false })));
  return account;
}

async function getCleanRunState({ pull }) {
  const page = await pull();
  return { count: page.user.cleanRunCount, isCleanRun: findRecord(page, shoot)?.fields.isCleanRun };
}

it('counts a shoot once when two devices finish it', async () => {
  const account = await createWrappedAccount();

  await Promise.all([account.push(buildWrite(2, finish)), account.push(buildWrite(3, finish))]);

  expect(await getCleanRunState(account)).toEqual({ count: 1, isCleanRun: true });
});

it('does not count a shoot that is not done', async () => {
  expect(await getCleanRunState(await createWrappedAccount())).toEqual({ count: 0, isCleanRun: false });
});

it.each([
  ['a flag', buildUpdate(item, { wrapResult: 'damaged' })],
  ['a packed item that was not wrapped', buildShootItem(shoot, { packed: true })],
  ['an item left behind', buildUpdate(shoot, { leftWithMissing: [item.id] })],
  ['the unpacking of its only item', buildUpdate(item, { packed: false })],
])('takes a clean run back when %s arrives late', async (_name, change) => {
  const account = await createWrappedAccount();
  await account.push(buildWrite(3, finish));

  await account.push(buildWrite(2, change));

  expect(await getCleanRunState(account)).toEqual({ count: 0, isCleanRun: false });
});

it('takes a clean run back when one late write unpacks and removes its only item', async () => {
  const account = await createWrappedAccount();
  await account.push(buildWrite(3, finish));

  await account.push(buildWrite(2, buildUpdate(item, { packed: false }), buildDelete(item)));

  expect(await getCleanRunState(account)).toEqual({ count: 0, isCleanRun: false });
});

it('counts a done shoot when its flag is replaced by a later return', async () => {
  const account = await createWrappedAccount();
  await account.push(buildWrite(2, buildUpdate(item, { wrapResult: 'missing' }), finish));
  const { nextCursor } = await account.pull();

  await account.push(buildWrite(3, buildUpdate(item, { wrapResult: 'returned' })));

  const page = await account.pull(nextCursor);
  expect(page.user.cleanRunCount).toBe(1);
  expect(findRecord(page, shoot).fields.isCleanRun).toBe(true);
});

it('keeps the count of a deleted shoot', async () => {
  const account = await createWrappedAccount();

  await account.push(buildWrite(2, finish), buildWrite(3, buildDelete(shoot)));

  expect(await getCleanRunState(account)).toEqual({ count: 1, isCleanRun: undefined });
});

it('does not count the finish in a rejected write', async () => {
  const account = await createWrappedAccount();

  await account.push(buildWrite(2, finish, buildUpdate(buildGear(), { name: 'Unknown' })));

  expect(await getCleanRunState(account)).toEqual({ count: 0, isCleanRun: false });
});
