import { classifyGearName } from './classifyGearName';

it('returns the category, high-value setting, brand and model', () => {
  expect(classifyGearName('DJI Mavic 3 Pro')).toEqual({
    category: 'drone',
    highValue: true,
    brand: 'DJI',
    model: 'Mavic 3 Pro',
  });
});

it.each([
  ['Canon EOS R6 with 24-105mm lens', 'camera'],
  ['Sigma 35mm f/1.4 for Sony A7 cameras', 'lens'],
  ['Charger for Canon R6', 'power'],
  ['Tripod, carbon', 'support'],
])('treats %j as one item of the category %s', (name, category) => {
  expect(classifyGearName(name).category).toBe(category);
});

it.each(['', 'Rubber duck'])('classifies the unknown name %j as other', (name) => {
  expect(classifyGearName(name)).toEqual({ category: 'other', highValue: false, brand: null, model: null });
});
