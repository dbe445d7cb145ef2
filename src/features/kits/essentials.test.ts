import { buildGear, buildRecords } from '../../../test/builders';
import { listMissingEssentials } from './essentials';

it.each([
  [['camera'], ['media', 'power']],
  [['drone', 'power'], ['media']],
  [['camera', 'media'], ['power']],
  [['camera', 'media', 'power'], []],
  [['lighting'], []],
])('finds that a kit of %j lacks %j', (categories, expectedCategories) => {
  const gearItems = categories.map((category) => buildGear({ category }));
  const lines = gearItems.map((gear) => ({ gearId: gear.id, quantity: 1, required: true }));

  expect(listMissingEssentials(buildRecords(...gearItems).records, lines)).toEqual(expectedCategories);
});
