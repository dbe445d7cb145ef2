import fc from 'fast-check';
import { buildFlag, buildGear, buildRecords } from '../../../test/builders';
import { planCsvImport } from '../../../test/planCsvImport';
import { GEAR_CATEGORIES } from '../../services/api/generated/constants';
import { gearSchema } from '../../validation/gearSchema';
import { exportGearCsv } from './exportGearCsv';

const exportChanges = (...changes) => exportGearCsv(buildRecords(...changes).records, 'USD');

const camera = buildGear({
  name: 'Canon R6, "B" body',
  brand: 'Canon',
  model: 'R6',
  serial: '002100021',
  category: 'camera',
  highValue: true,
  value: 2199.5,
  purchaseDate: '2023-06-02',
});

it('writes every field, the currency and the status, after a byte-order mark', () => {
  expect(exportChanges(buildGear(), camera, buildFlag(camera)).split('\r\n')).toEqual([
    '\ufeffName,Brand,Model,Serial,Category,High-value,Value,Purchase date,Currency,Status',
    '"Canon R6, ""B"" body",Canon,R6,002100021,Camera,Yes,2199.50,2023-06-02,USD,Damaged',
    'Tripod,,,,Support,No,,,,OK',
    '',
  ]);
});

it.each(['=1+1', '+2 diopter', '-1 stop scrim', '@home bag'])('keeps %s as text in a spreadsheet', (name) => {
  expect(exportChanges(buildGear({ name }))).toContain(`\r\n"'${name}",`);
});

it.each([
  camera.fields,
  { name: '=SUM(A1)' },
  { name: "'=quoted" },
  { name: "'80s flash" },
  { name: 'Canon R6', category: 'other' },
  { value: 1.234 },
])('restores %j in an empty account', (fields) => {
  const gear = buildGear(fields);

  expect(planCsvImport(exportChanges(gear)).items).toEqual([gear.fields]);
});

it('changes nothing when any export is imported into its own account', () => {
  const fragments = [
    'a',
    'É',
    '0',
    ' ',
    ',',
    ';',
    '"',
    "'",
    '=',
    '-',
    '\t',
    '\n',
    'n/a',
    'Total',
    '📷',
    '\u200b',
  ];
  const text = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 4 });
  const gearFields = fc
    .record({
      name: text.filter((name) => name.trim() !== ''),
      brand: text,
      model: text,
      serial: text,
      category: fc.constantFrom(...GEAR_CATEGORIES),
      highValue: fc.boolean(),
      value: fc.option(fc.nat(9_999_999).map((thousandths) => thousandths / 1000)),
      purchaseDate: fc.constantFrom(null, '2024-01-02'),
    })
    .map((fields) => gearSchema.parse(fields));

  const property = fc.property(fc.array(gearFields, { minLength: 1, maxLength: 12 }), (inventory) => {
    const { records } = buildRecords(...inventory.map(buildGear));

    const plan = planCsvImport(exportGearCsv(records, 'USD'), {
      ownedGear: records.list('gearItem'),
      includesRepeats: true,
    });

    expect(plan).toMatchObject({ readyRows: [], problemRows: [] });
  });
  fc.assert(property, { seed: 4, numRuns: 2_000 });
});
