import { parseDate } from './parseDate';

it.each([
  ['2024-03-12', 'yearFirst'],
  ['2024/3/12', 'yearFirst'],
  ['20240312', 'yearFirst'],
  ['2024-03-12T23:30:00-08:00', 'yearFirst'],
  ['12.03.2024', 'dayFirst'],
  ['12-Mar-24', 'dayFirst'],
  ['3/12/24 4:15 PM', 'monthFirst'],
  ['Tuesday, March 12th, 2024', 'monthFirst'],
] as const)('reads %s as %s', (text, order) => {
  expect(parseDate(text, order)).toBe('2024-03-12');
});

it.each(['30/02/2024', '12/13/2024', '12/03', '45363', 'last spring', '1/2/3/2024'])(
  'does not read %s',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeUndefined();
  },
);

it('reads a two-digit year from 70 as last century', () => {
  expect(parseDate('12/03/98', 'dayFirst')).toBe('1998-03-12');
});
