import { removeUnstorableCharacters, truncateText } from './text';

it('removes NUL and unpaired surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\ud83dc📷')).toBe('abc📷');
});

it('cuts text before a surrogate pair that does not fit', () => {
  expect(truncateText('ab📷', 3)).toBe('ab');
});
