import { buildGear, buildRecords } from '../../../test/builders';
import { groupByCategory, sortGearForDisplay } from './categories';

const gearItems = buildRecords(
  buildGear({ name: 'Tripod', category: 'support' }),
  buildGear({ name: 'Sony FX3', category: 'camera' }),
  buildGear({ name: 'gimbal', category: 'support' }),
).records.list('gearItem');

it('groups in display order and leaves out empty categories', () => {
  expect(groupByCategory(gearItems, (gear) => gear.category)).toMatchObject([
    { category: 'camera', items: [{ name: 'Sony FX3' }] },
    { category: 'support', items: [{ name: 'Tripod' }, { name: 'gimbal' }] },
  ]);
});

it('sorts by category, then by name in any case', () => {
  expect(sortGearForDisplay(gearItems).map((gear) => gear.name)).toEqual(['Sony FX3', 'gimbal', 'Tripod']);
});
