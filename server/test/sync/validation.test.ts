import { expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import {
  buildGear,
  buildKit,
  buildKitItem,
  buildShoot,
  buildShootItem,
  buildUpdate,
  buildWrite,
  getTimeAt,
  listStatuses,
} from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const { signUp } = await startTestServer();
const { push, pull, client } = await signUp();

const shoot = buildShoot();
const item = buildShootItem(shoot);
await push(buildWrite(1, shoot, item));

const buildLargeWrite = (changeCount) =>
  buildWrite(1, ...Array.from({ length: changeCount }, () => buildGear()));

it.each([
  ['a blank name', buildGear({ name: '  ' }), 'fields.name'],
  ['a name past its limit', buildGear({ name: 'x'.repeat(LIMITS.gearNameLength + 1) }), 'fields.name'],
  ['a missing required field', buildGear({ category: undefined }), 'fields.category'],
  ['an unknown category', buildGear({ category: 'boat' }), 'fields.category'],
  ['a NUL', buildGear({ serial: 'a\0b' }), 'fields.serial'],
  ['a lone surrogate', buildGear({ brand: '\ud83d' }), 'fields.brand'],
  ['a wrong type', buildGear({ highValue: 'yes' }), 'fields.highValue'],
  ['a negative value', buildGear({ value: -1 }), 'fields.value'],
  ['a date that does not exist', buildGear({ purchaseDate: '2025-02-30' }), 'fields.purchaseDate'],
  ['an unknown field', buildGear({ color: 'red' }), 'color'],
  ['a quantity past its limit', buildKitItem(buildKit(), buildGear(), { quantity: 21 }), 'fields.quantity'],
  ['a year out of range', buildShoot({ end: '9999-01-01T00:00:00Z' }), 'fields.end'],
  ['an end that is not after the start', buildShoot({ end: getTimeAt(0) }), 'end'],
  ['an update that puts the start after the end', buildUpdate(shoot, { start: getTimeAt(7200) }), 'end'],
  ['a field that the server sets', buildUpdate(shoot, { isCleanRun: true }), 'isCleanRun'],
  ['a change of parent', buildUpdate(item, { shootId: shoot.id }), 'shootId'],
  ['a short override reason', buildUpdate(item, { overrideReason: 'no' }), 'fields.overrideReason'],
  ['an unknown entity', { ...buildGear(), entity: 'user' }, 'entity'],
  ['an unknown operation', { ...buildGear(), operation: 'merge' }, 'operation'],
  ['an id that is not a UUID', { ...buildGear(), id: '1' }, 'changes.0.id'],
  ['a change that is not an object', null, 'changes.0'],
])('rejects %s and names the field', async (_name, change, expectedPath) => {
  expect(await push(buildWrite(2, change))).toMatchObject([
    { status: 'rejected', error: { code: 'invalid_write', message: expect.stringContaining(expectedPath) } },
  ]);
});

it.each([
  ['no changes', buildWrite(1), 'changes'],
  ['an invalid time', { ...buildWrite(1, buildGear()), updatedAt: 'yesterday' }, 'updatedAt'],
  ['too many changes', buildLargeWrite(LIMITS.changesPerWrite + 1), 'changes'],
])('rejects a write with %s', async (_name, write, expectedPath) => {
  expect(await push(write)).toMatchObject([
    { status: 'rejected', error: { message: expect.stringContaining(expectedPath) } },
  ]);
});

it('normalizes a time with a UTC offset', async () => {
  const account = await signUp();

  await account.push(buildWrite(1, buildShoot({ start: '2025-06-01T02:00:00+02:00' })));

  expect((await account.pull()).records[0].fields.start).toBe('2025-06-01T00:00:00.000Z');
});

it('accepts a push at the limit of changes', async () => {
  const account = await signUp();
  const { changesPerWrite, changesPerPush } = LIMITS;
  const changeCounts = [changesPerWrite, changesPerWrite, changesPerPush - 2 * changesPerWrite];

  const results = await account.push(...changeCounts.map(buildLargeWrite));

  expect(listStatuses(results)).toEqual(['applied', 'applied', 'applied']);
});

it.each([
  ['changes', Array.from({ length: 3 }, () => buildLargeWrite(LIMITS.changesPerWrite))],
  ['bytes', [buildWrite(1, buildGear()), buildWrite(1, buildShoot({ notes: 'x'.repeat(LIMITS.pushBytes) }))]],
])('refuses a push past the limit of %s with 413, and applies none of it', async (_name, writes) => {
  const { nextCursor } = await pull();

  const response = await client.post('/sync').send({ writes }).expect(413);

  expect(response.body.error.code).toBe('too_large');
  expect((await pull(nextCursor)).records).toEqual([]);
});

it.each([
  ['no writes', {}, 'writes'],
  ['a write without an id', { writes: [{ changes: [] }] }, 'writes.0.id'],
  ['a write without changes', { writes: [{ id: shoot.id }] }, 'writes.0.changes'],
])('refuses an envelope with %s with 400', async (_name, body, expectedPath) => {
  const response = await client.post('/sync').send(body).expect(400);

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(expectedPath),
  });
});

it('refuses a cursor that is not a timestamp with 400', async () => {
  const response = await client.get('/sync').query({ since: 'yesterday' }).expect(400);

  expect(response.body.error.message).toContain('since');
});
