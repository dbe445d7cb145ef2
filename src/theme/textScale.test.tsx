import { PixelRatio } from 'react-native';
import { scaleLineCount } from './textScale';

it.each([
  ['keeps the limit at a small text size', 0.7, 2, 2],
  ['doubles the limit at 200%', 2, 2, 4],
  ['stops at the largest scale of the text', 3, 1.4, 3],
])('%s', (_description, fontScale, maxScale, expected) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  expect(scaleLineCount(2, maxScale)).toBe(expected);
});
