import { describe, expect, it } from 'vitest';
import {
  buildDelete,
  buildFlag,
  buildGear,
  buildKit,
  buildKitItem,
  buildShoot,
  buildShootItem,
  buildUpdate,
  buildWrite,
  findRecord,
  listStatuses,
  pushSeparately,
} from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const { signUp } = await startTestServer();

const gear = buildGear();
const kit = buildKit();
const kitItem = buildKitItem(kit, gear);
const shoot = buildShoot();
const item = buildShootItem(shoot, { gearId: gear.id });
const flag = buildFlag(gear, { shootId: shoot.id });

const withFields = (create, fields) => ({ ...create, fields: { ...create.fields, ...fields } });

describe.each([
  ['in one push', (account, ...writes) => account.push(...writes)],
  ['in separate pushes', pushSeparately],
])('%s', (_name, pushWrites) => {
  /** Returns a function that gives a record's fields, or `undefined` if it is deleted. */
  async function applyWrites(...writes) {
    const account = await signUp();
    const results = await pushWrites(account, ...writes);
    expect(listStatuses(results)).toEqual(writes.map(() => 'applied'));
    const page = await account.pull();
    return (record) => findRecord(page, record)?.fields;
  }

  describe('fields', () => {
    it('keeps the later value of each field whichever arrives first', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(3, buildUpdate(gear, { name: 'Later' })),
        buildWrite(2, buildUpdate(gear, { name: 'Earlier', brand: 'Manfrotto' })),
      );

      expect(getFields(gear)).toMatchObject({ name: 'Later', brand: 'Manfrotto' });
    });

    it('keeps the later arrival on a tie', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(2, buildUpdate(gear, { name: 'First' })),
        buildWrite(2, buildUpdate(gear, { name: 'Second' })),
      );

      expect(getFields(gear).name).toBe('Second');
    });

    it('advances the time of a field that is set to its current value', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(3, buildUpdate(gear, { name: 'Tripod' })),
        buildWrite(2, buildUpdate(gear, { name: 'Earlier' })),
      );

      expect(getFields(gear).name).toBe('Tripod');
    });

    it('clamps a future time, so that the next write can win', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        { ...buildWrite(0, buildUpdate(gear, { name: 'First' })), updatedAt: '2199-01-01T00:00:00Z' },
        { ...buildWrite(0, buildUpdate(gear, { name: 'Second' })), updatedAt: '2198-01-01T00:00:00Z' },
      );

      expect(getFields(gear).name).toBe('Second');
    });

    it('never moves a shoot backward, and applies the rest of that write', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(2, buildUpdate(shoot, { state: 'wrapping' })),
        buildWrite(3, buildUpdate(shoot, { state: 'packing', notes: 'Dog' })),
      );

      expect(getFields(shoot)).toMatchObject({ state: 'wrapping', notes: 'Dog' });
    });

    it('moves a shoot forward on an earlier write', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(3, buildUpdate(shoot, { state: 'packing' })),
        buildWrite(2, buildUpdate(shoot, { state: 'done' })),
      );

      expect(getFields(shoot).state).toBe('done');
    });

    it('packs the whole quantity for `packed` without a count', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot, withFields(item, { quantity: 4 })),
        buildWrite(2, buildUpdate(item, { packed: true })),
      );

      expect(getFields(item)).toMatchObject({ packed: true, packedCount: 4 });
    });

    it('leaves a line partly packed when another device raises its quantity', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot, item),
        buildWrite(2, buildUpdate(item, { quantity: 3 })),
        buildWrite(3, buildUpdate(item, { packed: true, packedCount: 1 })),
      );

      expect(getFields(item)).toMatchObject({ packed: false, packedCount: 1, quantity: 3 });
    });
  });

  describe('create', () => {
    it('changes no field of a live record', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot, item),
        buildWrite(2, buildUpdate(item, { packed: true })),
        buildWrite(3, withFields(item, { nameSnapshot: 'Other' })),
      );

      expect(getFields(item)).toMatchObject({ packed: true, nameSnapshot: 'Tripod' });
    });

    it('keeps the updates of a device whose earlier create arrives second', async () => {
      const getFields = await applyWrites(
        buildWrite(3, shoot),
        buildWrite(1, shoot),
        buildWrite(2, buildUpdate(shoot, { notes: 'Dog' })),
      );

      expect(getFields(shoot).notes).toBe('Dog');
    });

    it('merges a flag by field', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear, flag),
        buildWrite(4, buildUpdate(flag, { cleared: true })),
        buildWrite(3, withFields(flag, { kind: 'missing' })),
        buildWrite(2, withFields(flag, { note: 'Earlier' })),
      );

      expect(getFields(flag)).toMatchObject({ kind: 'missing', note: null, cleared: true });
    });

    it('restores a deleted record with every field reset', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(9, buildUpdate(shoot, { notes: 'Dog', state: 'done' })),
        buildWrite(2, buildDelete(shoot)),
        buildWrite(3, shoot),
        buildWrite(4, buildUpdate(shoot, { state: 'packing' })),
      );

      expect(getFields(shoot)).toMatchObject({ notes: '', state: 'packing' });
    });

    it('does not restore a record when it is earlier than the latest deletion', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(2, buildDelete(gear)),
        buildWrite(4, buildDelete(gear)),
        buildWrite(3, gear),
      );

      expect(getFields(gear)).toBeUndefined();
    });

    it('drops a child of a deleted parent, and accepts its later updates', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(2, buildDelete(shoot)),
        buildWrite(3, item),
        buildWrite(4, buildUpdate(item, { packed: true })),
      );

      expect(getFields(item)).toBeUndefined();
    });

    it('drops a child from before the deletion of its restored parent', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(3, buildDelete(shoot)),
        buildWrite(4, shoot),
        buildWrite(2, item),
      );

      expect(getFields(item)).toBeUndefined();
    });
  });

  describe('update', () => {
    it('changes nothing on a deleted record', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(2, buildDelete(gear)),
        buildWrite(3, buildUpdate(gear, { name: 'Later' })),
      );

      expect(getFields(gear)).toBeUndefined();
    });

    it('changes nothing when it is from before a restore', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot),
        buildWrite(2, buildDelete(shoot)),
        buildWrite(4, shoot),
        buildWrite(1, shoot),
        buildWrite(3, buildUpdate(shoot, { notes: 'Stale', state: 'done' })),
      );

      expect(getFields(shoot)).toMatchObject({ notes: '', state: 'planned' });
    });
  });

  describe('delete', () => {
    it('changes nothing when it is earlier than the latest create', async () => {
      const getFields = await applyWrites(
        buildWrite(1, kit, gear, kitItem),
        buildWrite(3, kitItem),
        buildWrite(2, buildDelete(kitItem)),
      );

      expect(getFields(kitItem)).toBeDefined();
    });

    it('leaves a tombstone for an unknown id', async () => {
      const getFields = await applyWrites(
        buildWrite(1, gear),
        buildWrite(3, buildDelete(flag)),
        buildWrite(2, flag),
      );

      expect(getFields(flag)).toBeUndefined();
    });

    it.each([
      ['packed', 2],
      ['partly packed', 1],
    ])('changes nothing on a %s shoot item', async (_state, packedCount) => {
      const getFields = await applyWrites(
        buildWrite(1, shoot, withFields(item, { quantity: 2 })),
        buildWrite(2, buildUpdate(item, { packedCount })),
        buildWrite(3, buildDelete(item)),
      );

      expect(getFields(item).packedCount).toBe(packedCount);
    });

    it.each([
      ['a kit to its kit items', kit, [gear, shoot, item, flag]],
      ['gear to its kit items and flags', gear, [kit, shoot, item]],
      ['a shoot to its items, packed or not', shoot, [gear, kit, kitItem, flag]],
    ])('cascades from %s, and no further', async (_cascade, parent, expectedRecords) => {
      const records = [gear, kit, kitItem, shoot, item, flag];

      const getFields = await applyWrites(
        buildWrite(1, ...records),
        buildWrite(2, buildUpdate(item, { packed: true })),
        buildWrite(3, buildDelete(parent)),
      );

      expect(records.filter(getFields)).toEqual(expectedRecords);
    });

    it('does not bring children back with a restored parent', async () => {
      const getFields = await applyWrites(
        buildWrite(1, shoot, item),
        buildWrite(2, buildDelete(shoot)),
        buildWrite(3, shoot),
      );

      expect([shoot, item].filter(getFields)).toEqual([shoot]);
    });
  });
});
