export type Currency = { code: string; name: string };

// Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`.
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NOK: 'Norwegian krone',
  PHP: 'Philippine peso',
  PLN: 'Polish zloty',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
};

const OTHER_CURRENCY_NAME = 'Other currency';

export const getCurrencyName = (code: string): string => CURRENCY_NAMES[code] ?? OTHER_CURRENCY_NAME;

/** Lists the matches with `currentCode` first. Any other three-letter `query` is offered as a code. */
export function searchCurrencies(query: string, currentCode: string): Currency[] {
  const searchText = query.trim().toUpperCase();
  const codes = new Set([currentCode, ...Object.keys(CURRENCY_NAMES)]);
  if (/^[A-Z]{3}$/.test(searchText)) codes.add(searchText);
  return [...codes]
    .map((code) => ({ code, name: getCurrencyName(code) }))
    .filter(({ code, name }) => `${code} ${name}`.toUpperCase().includes(searchText));
}
