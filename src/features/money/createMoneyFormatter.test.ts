import { createMoneyFormatter } from './createMoneyFormatter';

it.each([
  ['en-US', 'USD', 1299.5, '$1,299.50'],
  ['en-US', 'USD', 1.299, '$1.299'],
  ['en-US', 'JPY', 250000, '¥250,000'],
  ['de-DE', 'EUR', 1299.5, '1.299,50\u00a0€'],
])('formats for %s in %s', (languageTag, currency, amount, expectedText) => {
  expect(createMoneyFormatter(languageTag, currency).format(amount)).toBe(expectedText);
});

it("takes the decimal separator from the phone's locale", () => {
  expect(createMoneyFormatter('fr-FR', 'USD').decimalSeparator).toBe(',');
});
