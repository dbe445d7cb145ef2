import { randomUUID } from 'node:crypto';
import { buildGear, buildRecords } from '../../../test/builders';
import { parseGearDescription } from '../gear-parser/parseGearDescription';
import { acceptProposals } from './acceptProposals';
import { createOwnedGearIndex } from './ownedGear';

const buildCamera = (name: string, fields = {}) =>
  buildGear({ name, category: 'camera', highValue: true, ...fields });

function acceptDescription(text: string, ...ownedGear) {
  const index = createOwnedGearIndex(buildRecords(...ownedGear).records.list('gearItem'));
  const { changes, addedGear } = acceptProposals(index, parseGearDescription(text), randomUUID);
  return { createdNames: changes.map((change) => change.fields.name), addedGear };
}

it('creates one gear item for several ordinary units', () => {
  expect(acceptDescription('four batteries')).toMatchObject({
    createdNames: ['Battery'],
    addedGear: [{ quantity: 4 }],
  });
});

it('creates a numbered gear item for each high-value unit', () => {
  expect(acceptDescription('two Canon R6')).toMatchObject({
    createdNames: ['Canon R6 #1', 'Canon R6 #2'],
    addedGear: [{ quantity: 1 }, { quantity: 1 }],
  });
});

it('creates only the units that the user does not own', () => {
  const { createdNames, addedGear } = acceptDescription('2x R6', buildCamera('Canon EOS R6'));

  expect(createdNames).toEqual(['Canon EOS R6 #2']);
  expect(addedGear).toHaveLength(2);
});

it('skips a unit number that is in use', () => {
  expect(acceptDescription('2x Canon R6', buildCamera('Canon R6 #2')).createdNames).toEqual(['Canon R6 #3']);
});

it('keeps a numbered name within the length limit', () => {
  const { createdNames } = acceptDescription(`two Canon R6 ${'z'.repeat(90)}`);

  expect(createdNames.map((name) => [name.length, name.slice(-2)])).toEqual([
    [80, '#1'],
    [80, '#2'],
  ]);
});

it.each([
  ['a tripod', buildGear({ name: 'tripod' })],
  ['SD cards', buildGear({ name: 'SD card', category: 'media' })],
  ['canon r6ii', buildCamera('Canon EOS R6 Mark II')],
  ['a7iv', buildCamera('Sony A7 IV #1')],
  ['Nikon Z8', buildCamera('Z8')],
  ['Nikon Z8', buildCamera('Main body', { brand: 'Nikon', model: 'Z 8' })],
  ['RF 24-70 2.8', buildGear({ name: 'RF 24-70mm f/2.8', category: 'lens' })],
])('reuses owned gear for "%s"', (text, gear) => {
  expect(acceptDescription(text, gear)).toEqual({
    createdNames: [],
    addedGear: [{ gearId: gear.id, quantity: 1 }],
  });
});

it.each([
  ['Canon R6 Mark II', buildCamera('Canon R6')],
  ['Sony A7S', buildCamera('Sony A7')],
  ['Canon R6 battery', buildCamera('Canon R6', { brand: 'Canon', model: 'R6' })],
  ['Sigma 35mm', buildGear({ name: '35mm', category: 'lens', brand: 'Canon' })],
  ['Canon R6 strap', buildGear({ name: 'Canon R6 case', category: 'other', brand: 'Canon', model: 'R6' })],
])('does not mistake "%s" for similar owned gear', (text, gear) => {
  expect(acceptDescription(text, gear).createdNames).toEqual([text]);
});
