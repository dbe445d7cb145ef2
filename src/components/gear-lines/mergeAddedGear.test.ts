import { mergeAddedGear } from './mergeAddedGear';

it('adds new gear as a required line with its quantity', () => {
  expect(mergeAddedGear([], [{ gearId: 'battery', quantity: 4 }])).toEqual([
    { gearId: 'battery', quantity: 4, required: true },
  ]);
});

it.each([
  [6, 6],
  [1, 2],
])('adding %i of an optional line of 2 leaves an optional line of %i', (quantity, expectedQuantity) => {
  const line = { gearId: 'battery', quantity: 2, required: false };

  expect(mergeAddedGear([line], [{ gearId: 'battery', quantity }])).toEqual([
    { ...line, quantity: expectedQuantity },
  ]);
});
