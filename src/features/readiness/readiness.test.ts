import { buildFlag, buildGear, buildRecords, buildShoot, buildShootItem } from '../../../test/builders';
import { listShootItems } from '../shoots/shootState';
import {
  listDoubleBookedItems,
  listFlaggedItems,
  listOverlappingShoots,
  listSwapCandidates,
  swapItem,
} from './readiness';

const buildShootAt = (startHour, endHour, fields = {}) =>
  buildShoot({
    start: `2027-06-01T${startHour}:00:00.000Z`,
    end: `2027-06-01T${endHour}:00:00.000Z`,
    ...fields,
  });

const shoot = buildShootAt(10, 12);
const lens = buildGear({ name: 'RF 24-70mm', category: 'lens' });
const spareLens = buildGear({ name: 'RF 50mm', category: 'lens' });
const item = buildShootItem(shoot, lens);

describe('warnings', () => {
  it.each([
    ['a shoot that starts before this one ends', buildShootAt(11, 13), 1],
    ['a shoot that starts as this one ends', buildShootAt(12, 14), 0],
    ['a done shoot at the same time', buildShootAt(10, 12, { state: 'done' }), 0],
  ])('counts the gear shared with %s', (_description, otherShoot, expectedCount) => {
    const { records } = buildRecords(lens, shoot, item, otherShoot, buildShootItem(otherShoot, lens));
    const overlappingShoots = listOverlappingShoots(records.list('shoot'), records.get('shoot', shoot.id));

    expect(listDoubleBookedItems(records, shoot.id, overlappingShoots)).toHaveLength(expectedCount);
  });

  it('lists items whose gear has an open flag', () => {
    const { records } = buildRecords(
      lens,
      spareLens,
      shoot,
      item,
      buildShootItem(shoot, spareLens),
      buildFlag(lens),
      buildFlag(spareLens, { cleared: true }),
    );

    expect(listFlaggedItems(records, shoot.id).map(({ id }) => id)).toEqual([item.id]);
  });
});

describe('swap', () => {
  it('offers only OK gear of the same category that is not on the shoot', () => {
    const damagedLens = buildGear({ category: 'lens' });
    const { records } = buildRecords(
      lens,
      spareLens,
      damagedLens,
      buildFlag(damagedLens),
      buildGear({ category: 'power' }),
      shoot,
      item,
    );

    expect(listSwapCandidates(records, records.get('shootItem', item.id)).map(({ id }) => id)).toEqual([
      spareLens.id,
    ]);
  });

  it("gives the replacement the line's quantity and required setting", () => {
    const { records, apply } = buildRecords(
      lens,
      spareLens,
      shoot,
      buildShootItem(shoot, lens, { quantity: 2, required: false }),
    );

    apply(swapItem(records, item.id, spareLens.id));

    expect(listShootItems(records, shoot.id)).toMatchObject([
      { nameSnapshot: 'RF 50mm', quantity: 2, required: false },
    ]);
  });

  it('replaces a packed item with an unpacked one', () => {
    const { records, apply } = buildRecords(
      lens,
      spareLens,
      shoot,
      buildShootItem(shoot, lens, { packed: true }),
    );

    apply(swapItem(records, item.id, spareLens.id));

    expect(listShootItems(records, shoot.id)).toMatchObject([{ gearId: spareLens.id, packed: false }]);
  });

  it('refuses gear that is already on the shoot', () => {
    const { records } = buildRecords(lens, spareLens, shoot, item, buildShootItem(shoot, spareLens));

    expect(() => swapItem(records, item.id, spareLens.id)).toThrow('RF 50mm is already on this shoot.');
  });
});
