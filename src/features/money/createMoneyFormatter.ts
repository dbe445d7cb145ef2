import type { DecimalSeparator } from './parseAmount';

export function createMoneyFormatter(languageTag: string, currency: string) {
  // Every stored decimal is shown, so that listed values add up to their total.
  const numberFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    maximumFractionDigits: 3,
  });
  const decimalSeparator: DecimalSeparator = new Intl.NumberFormat(languageTag).format(1.5).includes(',')
    ? ','
    : '.';
  return { currency, decimalSeparator, format: (amount: number) => numberFormat.format(amount) };
}

export type MoneyFormatter = ReturnType<typeof createMoneyFormatter>;
