import {
  buildFlag,
  buildGear,
  buildRecords,
  buildShoot,
  buildShootItem,
  getTimeFromNow,
} from '../../../test/builders';
import { buildShootRecords, RETURNED, VERIFIED } from '../../../test/buildShootWithItems';
import { deleteGear } from '../gear/gearChanges';
import { getGearStatus, listFlagHistory } from '../gear/gearStatus';
import { deleteRecord } from '../records/changes';
import { getWrapFlagId } from '../records/naturalIds';
import {
  finishWrap,
  flagAtWrap,
  markRestReturned,
  markReturned,
  resetWrapResult,
  startWrap,
} from './wrapChanges';

const WRAPPING = { state: 'wrapping' } as const;
const LENS = { name: 'Lens', packed: true };
const BATTERIES = { name: 'Battery', quantity: 4, packedCount: 3 };
const DAMAGED = { kind: 'damaged', note: 'Scratched', at: getTimeFromNow(0) } as const;

describe('startWrap', () => {
  it('moves the shoot to wrapping', () => {
    const { records, apply, shootId, getShoot } = buildShootRecords({ state: 'on_site' });
    apply(startWrap(records, shootId));
    expect(getShoot().state).toBe('wrapping');
  });

  it('changes nothing on a wrap in progress', () => {
    const { records, shootId } = buildShootRecords(WRAPPING);
    expect(startWrap(records, shootId)).toEqual([]);
  });
});

describe('flagAtWrap', () => {
  it('sets the result and creates the flag in one write', () => {
    const { records, apply, gear, shootId, itemId, getItem } = buildShootRecords(WRAPPING, LENS);

    apply(flagAtWrap(records, itemId, DAMAGED));

    expect(getItem()).toMatchObject({ wrapResult: 'damaged', wrapNote: 'Scratched' });
    expect(records.list('flagEvent')).toMatchObject([
      { ...DAMAGED, gearId: gear[0].id, shootId, shootTitleSnapshot: 'Alder St listing', cleared: false },
    ]);
    expect(getGearStatus(records, gear[0].id)).toBe('damaged');
  });

  it.each([
    [1, 1],
    [undefined, 3],
  ])('stores the count %p as %i of the packed units', (count, expectedCount) => {
    const { records, apply, itemId } = buildShootRecords(WRAPPING, BATTERIES);
    apply(flagAtWrap(records, itemId, { ...DAMAGED, count }));
    expect(records.list('flagEvent')).toMatchObject([{ count: expectedCount, totalCount: 3 }]);
  });

  it.each([0, 4, 1.5])('refuses the count %p for 3 packed units', (count) => {
    const { records, itemId } = buildShootRecords(WRAPPING, BATTERIES);
    expect(() => flagAtWrap(records, itemId, { ...DAMAGED, count })).toThrow('Flag from 1 to 3');
  });

  it('replaces the earlier flag of the same wrap', () => {
    const { records, apply, itemId } = buildShootRecords(WRAPPING, LENS);
    apply(flagAtWrap(records, itemId, DAMAGED));
    apply(flagAtWrap(records, itemId, { ...DAMAGED, kind: 'missing' }));
    expect(records.list('flagEvent')).toMatchObject([{ kind: 'missing' }]);
  });

  it('refuses an item that was not packed', () => {
    const { records, itemId } = buildShootRecords(WRAPPING, { name: 'Lens' });
    expect(() => flagAtWrap(records, itemId, DAMAGED)).toThrow('not packed');
  });

  it('sets the result of gear that was deleted during the shoot', () => {
    const { records, apply, gear, itemId, getItem } = buildShootRecords(WRAPPING, LENS);
    apply(deleteGear(gear[0].id));
    apply(flagAtWrap(records, itemId, DAMAGED));
    expect(getItem().wrapResult).toBe('damaged');
  });
});

describe('markReturned', () => {
  it('removes the flag that this wrap created, and no other', () => {
    const { records, apply, gear, itemId, getItem } = buildShootRecords(WRAPPING, LENS);
    const earlierFlag = buildFlag(gear[0]);
    apply([earlierFlag, ...flagAtWrap(records, itemId, DAMAGED)]);

    apply(markReturned(records, itemId));

    expect(getItem()).toMatchObject({ wrapResult: 'returned', wrapNote: null, flaggedCount: 0 });
    expect(records.list('flagEvent')).toMatchObject([{ id: earlierFlag.id }]);
  });

  it('deletes the flag even if only another device has it', () => {
    const { records, itemId } = buildShootRecords(WRAPPING, LENS);
    expect(markReturned(records, itemId)).toContainEqual(deleteRecord('flagEvent', getWrapFlagId(itemId)));
  });

  it('is undone by resetWrapResult', () => {
    const { records, apply, itemId, getItem } = buildShootRecords(WRAPPING, { ...LENS, ...RETURNED });
    apply(resetWrapResult(records, itemId));
    expect(getItem().wrapResult).toBe('pending');
  });
});

describe('markRestReturned', () => {
  it.each([
    ['a pending item', LENS, 'returned'],
    ['a partly packed item', BATTERIES, 'returned'],
    ['a high-value item', { ...LENS, ...VERIFIED }, 'pending'],
    ['a flagged item', { ...LENS, wrapResult: 'missing' as const }, 'missing'],
    ['an unpacked item', { name: 'Lens' }, 'pending'],
  ])('gives %s the expected result', (_description, line, expectedResult) => {
    const { records, apply, shootId, getItem } = buildShootRecords(WRAPPING, line);
    apply(markRestReturned(records, shootId));
    expect(getItem().wrapResult).toBe(expectedResult);
  });
});

describe('finishWrap', () => {
  it('moves the shoot to done when every packed item is resolved', () => {
    const lines = [
      { ...LENS, ...RETURNED },
      { ...BATTERIES, wrapResult: 'missing' as const },
      { name: 'Tape' },
    ];
    const { records, apply, shootId, getShoot } = buildShootRecords(WRAPPING, ...lines);
    apply(finishWrap(records, shootId));
    expect(getShoot().state).toBe('done');
  });

  it('refuses while a partly packed item is pending', () => {
    const { records, shootId } = buildShootRecords(WRAPPING, BATTERIES);
    expect(() => finishWrap(records, shootId)).toThrow('Account for every item');
  });

  it('changes nothing the second time', () => {
    const { records, shootId } = buildShootRecords({ state: 'done' });
    expect(finishWrap(records, shootId)).toEqual([]);
  });
});

it('refuses every wrap action on a done shoot', () => {
  const { records, shootId, itemId } = buildShootRecords({ state: 'done' }, LENS);
  expect(() => startWrap(records, shootId)).toThrow('finished');
  expect(() => markReturned(records, itemId)).toThrow('finished');
  expect(() => markRestReturned(records, shootId)).toThrow('finished');
  expect(() => flagAtWrap(records, itemId, DAMAGED)).toThrow('finished');
});

it.each([
  ['returned', (records, itemId) => markReturned(records, itemId), ['Earlier']],
  ['flagged', (records, itemId) => flagAtWrap(records, itemId, DAMAGED), ['Scratched', 'Earlier']],
])(
  "keeps a deleted shoot's flag when the item of its restored copy is %s",
  (_result, wrapItem, expectedNotes) => {
    const [gear, shoot] = [buildGear(), buildShoot(WRAPPING)];
    const item = buildShootItem(shoot, gear, { packed: true });
    const { records, apply } = buildRecords(gear, shoot, item);
    apply(flagAtWrap(records, item.id, { kind: 'damaged', note: 'Earlier', at: getTimeFromNow(-1) }));
    apply([deleteRecord('shoot', shoot.id), shoot, item]);

    apply(wrapItem(records, item.id));

    expect(listFlagHistory(records, gear.id).map((flag) => flag.note)).toEqual(expectedNotes);
  },
);
