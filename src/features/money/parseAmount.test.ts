import { parseAmount } from './parseAmount';

it.each([
  ['1299', '.', 1299],
  ['$1,299.50', '.', 1299.5],
  ['USD 1299.5', '.', 1299.5],
  ["CHF 1'299.50", '.', 1299.5],
  ['₹1,29,999', '.', 129999],
  ['￥１２９９', '.', 1299],
  ['1.2995E+03', '.', 1299.5],
  ['.5', '.', 0.5],
  ['0.12345', '.', 0.123],
  ['1.299,50 €', ',', 1299.5],
  ['1\u202f299,50', ',', 1299.5],
  ['1.299,- kr', ',', 1299],
] as const)('reads %s with the decimal separator "%s"', (text, decimalSeparator, expectedAmount) => {
  expect(parseAmount(text, decimalSeparator)).toBe(expectedAmount);
});

it.each(['', '.', '$', '-5', '(5)', '12,50', '0,500', '1,2,3', '1.2.3', '2k', '5 or 6', '1e3'])(
  'does not read "%s" with a decimal point',
  (text) => {
    expect(parseAmount(text, '.')).toBeUndefined();
  },
);
