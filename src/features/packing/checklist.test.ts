import { buildShootRecords } from '../../../test/buildShootWithItems';
import { findSerialSuffix, listChecklistKeys } from './checklist';
import { packItem } from './packingChanges';

it('lists each category before its items, which are in name order', () => {
  const { listItems, itemIds } = buildShootRecords(
    {},
    { name: 'tripod' },
    { name: 'Wide', category: 'lens' },
    { name: 'Monopod' },
  );
  expect(listChecklistKeys(listItems())).toEqual(['lens', itemIds[1], 'support', itemIds[2], itemIds[0]]);
});

it('keeps the order when an item is packed', () => {
  const { records, apply, listItems, itemId } = buildShootRecords({}, { name: 'Stand' }, { name: 'Stand' });
  const keysBefore = listChecklistKeys(listItems());
  apply(packItem(records, itemId));
  expect(listChecklistKeys(listItems())).toEqual(keysBefore);
});

describe('findSerialSuffix', () => {
  const CAMERA = { name: 'Canon R6', serial: '084022001193' };

  it('returns the last four characters where two items share a name', () => {
    const { records, getItem } = buildShootRecords({}, CAMERA, { name: 'Canon R6' });
    expect(findSerialSuffix(records, getItem())).toBe('1193');
  });

  it('returns nothing for a unique name', () => {
    const { records, getItem } = buildShootRecords({}, CAMERA, { name: 'Canon R5' });
    expect(findSerialSuffix(records, getItem())).toBeUndefined();
  });

  it('returns nothing for gear without a serial', () => {
    const { records, getItem } = buildShootRecords({}, { name: 'Canon R6' }, CAMERA);
    expect(findSerialSuffix(records, getItem())).toBeUndefined();
  });
});
