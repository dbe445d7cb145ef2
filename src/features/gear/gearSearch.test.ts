import { buildGear, buildRecords } from '../../../test/builders';
import { createGearSearchIndex, searchGear } from './gearSearch';

const { records } = buildRecords(
  buildGear({ name: 'Trépied', brand: 'Gitzo' }),
  buildGear({ name: 'main body', brand: 'Canon', model: 'EOS R6', serial: 'AB-1234' }),
  buildGear({ name: 'RF 24-70mm', brand: 'Canon' }),
);
const index = createGearSearchIndex(records.list('gearItem'));

it.each([
  ['an empty query, sorted by name', ' ', ['main body', 'RF 24-70mm', 'Trépied']],
  ['a name without its accent', 'TREPIED', ['Trépied']],
  ['a serial without its dash', 'ab12', ['main body']],
  ['words from several fields', 'r6 canon', ['main body']],
  ['no text that spans two fields', 'bodycanon', []],
  ['pattern characters as text', '.*', []],
])('matches %s', (_description, query, expectedNames) => {
  expect(searchGear(index, query).map((gear) => gear.name)).toEqual(expectedNames);
});
