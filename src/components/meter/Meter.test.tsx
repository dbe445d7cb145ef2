import { render, screen } from '@testing-library/react-native';
import { getSegments, Meter } from './Meter';

it.each([
  ['one segment an item up to 24 items', 7, 12, { segmentCount: 12, filledCount: 7 }],
  ['24 proportional segments beyond that', 30, 60, { segmentCount: 24, filledCount: 12 }],
  ['a filled segment for the first of many items', 1, 200, { segmentCount: 24, filledCount: 1 }],
  ['an empty segment while one item is left', 199, 200, { segmentCount: 24, filledCount: 23 }],
  ['every segment filled when every item is', 200, 200, { segmentCount: 24, filledCount: 24 }],
  ['one empty segment for an empty list', 0, 0, { segmentCount: 1, filledCount: 0 }],
])('has %s', (_description, value, total, expected) => {
  const segments = getSegments(value, total);
  expect({ segmentCount: segments.length, filledCount: segments.filter(Boolean).length }).toEqual(expected);
});

it('gives screen readers the exact value', () => {
  render(<Meter value={31} total={60} label="31 of 60 packed" />);
  expect(screen.getByRole('progressbar', { name: '31 of 60 packed' })).toHaveAccessibilityValue({
    min: 0,
    max: 60,
    now: 31,
  });
});
