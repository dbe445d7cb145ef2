import { getTimeFromNow } from '../../../test/builders';
import { buildShootRecords, RETURNED, VERIFIED } from '../../../test/buildShootWithItems';
import { getWrapFlagId } from '../records/naturalIds';
import { flagAtWrap } from '../wrap/wrapChanges';
import { NO_VERIFICATION } from './itemFields';
import { getPackProgress, leaveForShoot, packItem, unpackItem } from './packingChanges';

const BATTERIES = { name: 'Battery', quantity: 4 };
const CAMERA = { name: 'Camera', highValue: true };
const MISSING = { kind: 'missing', note: 'In the kitchen', at: getTimeFromNow(0) } as const;

describe('packItem', () => {
  it('packs every unit by default', () => {
    const { records, apply, itemId, getItem } = buildShootRecords({}, BATTERIES);
    apply(packItem(records, itemId));
    expect(getItem()).toMatchObject({ packed: true, packedCount: 4 });
  });

  it('leaves a line unpacked below its full quantity', () => {
    const { records, apply, itemId, getItem } = buildShootRecords({}, BATTERIES);
    apply(packItem(records, itemId, { count: 3 }));
    expect(getItem()).toMatchObject({ packed: false, packedCount: 3 });
  });

  it.each([0, -1, 5, 1.5, NaN])('refuses the count %p for a quantity of 4', (count) => {
    const { records, itemId } = buildShootRecords({}, BATTERIES);
    expect(() => packItem(records, itemId, { count })).toThrow('Pack from 1 to 4');
  });

  it('moves a planned shoot to packing', () => {
    const { records, apply, itemId, getShoot } = buildShootRecords({}, BATTERIES);
    apply(packItem(records, itemId));
    expect(getShoot().state).toBe('packing');
  });

  it('changes only the item once the shoot has left the planned state', () => {
    const { records, itemId } = buildShootRecords({ state: 'on_site' }, BATTERIES);
    expect(packItem(records, itemId)).toMatchObject([{ entity: 'shootItem' }]);
  });

  it('refuses a high-value item without a verification', () => {
    const { records, itemId } = buildShootRecords({}, CAMERA);
    expect(() => packItem(records, itemId)).toThrow('Verify this item');
  });

  it('accepts a photo alone as a verification', () => {
    const { records, apply, itemId, getItem } = buildShootRecords({}, CAMERA);
    apply(packItem(records, itemId, { verification: { ...NO_VERIFICATION, verifiedPhotoPath: 'a.jpg' } }));
    expect(getItem()).toMatchObject({ packed: true, verifyResult: 'none', verifiedPhotoPath: 'a.jpg' });
  });

  it.each(['ab', ' ab ', null])('refuses the override reason %p', (overrideReason) => {
    const { records, itemId } = buildShootRecords({}, CAMERA);
    const verification = { ...NO_VERIFICATION, verifyResult: 'mismatch_override', overrideReason } as const;
    expect(() => packItem(records, itemId, { verification })).toThrow('at least 3 characters');
  });

  it('keeps the verification when the count changes', () => {
    const { records, apply, itemId, getItem } = buildShootRecords(
      {},
      { ...BATTERIES, ...VERIFIED, packed: true },
    );
    apply(packItem(records, itemId, { count: 2 }));
    expect(getItem()).toMatchObject({ packedCount: 2, ...VERIFIED });
  });

  it.each([
    [4, 'pending'],
    [2, 'returned'],
  ])('changes 3 returned units to %i units that are %s', (count, wrapResult) => {
    const line = { ...BATTERIES, packedCount: 3, wrapResult: 'returned' } as const;
    const { records, apply, itemId, getItem } = buildShootRecords({ state: 'wrapping' }, line);
    apply(packItem(records, itemId, { count }));
    expect(getItem().wrapResult).toBe(wrapResult);
  });

  it('keeps a wrap flag and its note within a lowered count', () => {
    const { records, apply, itemId, getItem } = buildShootRecords(
      { state: 'wrapping' },
      { ...BATTERIES, packed: true },
    );
    apply(flagAtWrap(records, itemId, { ...MISSING, count: 3 }));

    apply(packItem(records, itemId, { count: 2 }));

    expect(getItem()).toMatchObject({ wrapResult: 'missing', flaggedCount: 2 });
    expect(records.get('flagEvent', getWrapFlagId(itemId))).toMatchObject({
      ...MISSING,
      count: 2,
      totalCount: 2,
    });
  });

  it('refuses an item that was deleted', () => {
    expect(() => packItem(buildShootRecords({}).records, 'unknown')).toThrow('deleted on another device');
  });
});

describe('unpackItem', () => {
  it('clears the count and the verification', () => {
    const { records, apply, itemId, getItem } = buildShootRecords(
      {},
      { ...CAMERA, ...VERIFIED, packed: true },
    );
    apply(unpackItem(records, itemId));
    expect(getItem()).toMatchObject({ packed: false, packedCount: 0, ...NO_VERIFICATION });
  });

  it('removes the wrap result and its flag', () => {
    const { records, apply, itemId, getItem } = buildShootRecords(
      { state: 'wrapping' },
      { ...BATTERIES, packed: true },
    );
    apply(flagAtWrap(records, itemId, MISSING));

    apply(unpackItem(records, itemId));

    expect(getItem()).toMatchObject({ wrapResult: 'pending', wrapNote: null });
    expect(records.list('flagEvent')).toEqual([]);
  });
});

describe('leaveForShoot', () => {
  it.each(['planned', 'packing'])(
    'moves a %s shoot on site, where optional items are not recorded',
    (state) => {
      const { records, apply, shootId, getShoot } = buildShootRecords(
        { state },
        { name: 'Tape', required: false },
      );
      apply(leaveForShoot(records, shootId));
      expect(getShoot()).toMatchObject({ state: 'on_site', leftWithMissing: [] });
    },
  );

  it('records the required items that are unpacked or short', () => {
    const lines = [{ name: 'Tripod' }, { ...BATTERIES, packedCount: 3 }, { name: 'Lens', packed: true }];
    const { records, apply, shootId, itemIds, getShoot } = buildShootRecords({}, ...lines);
    apply(leaveForShoot(records, shootId));
    expect(getShoot().leftWithMissing).toEqual([itemIds[0], itemIds[1]]);
  });

  it('adds an item that blocks after the gate has passed', () => {
    const { records, apply, shootId, itemId, getShoot } = buildShootRecords(
      { state: 'on_site', leftWithMissing: ['earlier'] },
      BATTERIES,
    );
    apply(leaveForShoot(records, shootId));
    expect(getShoot().leftWithMissing).toEqual(['earlier', itemId]);
  });

  it('changes nothing the second time', () => {
    const { records, apply, shootId } = buildShootRecords({}, BATTERIES);
    apply(leaveForShoot(records, shootId));
    expect(leaveForShoot(records, shootId)).toEqual([]);
  });
});

it('refuses every packing action on a done shoot', () => {
  const { records, shootId, itemId } = buildShootRecords({ state: 'done' }, { ...BATTERIES, ...RETURNED });
  expect(() => packItem(records, itemId)).toThrow('finished');
  expect(() => unpackItem(records, itemId)).toThrow('finished');
  expect(() => leaveForShoot(records, shootId)).toThrow('finished');
});

it('counts full lines as packed, and other required lines as blocking', () => {
  const lines = [
    { name: 'Lens', packed: true },
    { ...BATTERIES, packedCount: 3 },
    { name: 'Tape', required: false },
  ];
  const { listItems } = buildShootRecords({}, ...lines);
  expect(getPackProgress(listItems())).toEqual({ packedCount: 1, totalCount: 3, blockingCount: 1 });
});
