export type DecimalSeparator = '.' | ',';

const CURRENCY_MARK = '[A-Z]{0,3}[$¢£¥\\u0e3f\\u20a0-\\u20c0]|[A-Z]{3}|[Kk]r\\.?|Fr\\.?|Rs\\.?|zł|Kč|Ft|R';
const CURRENCY_MARK_PATTERN = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`);

// Groups have three digits, or two before the last one (1,29,999).
const createAmountPattern = (groupSeparator: string, decimalSeparator: DecimalSeparator) => {
  const group = `[${groupSeparator}\\s'’]`;
  const grouped = `[1-9]\\d{0,2}(?:${group}\\d{3})+|[1-9]\\d?(?:${group}\\d{2})+${group}\\d{3}`;
  return new RegExp(`^(?=.*\\d)(\\d*|${grouped})(?:[${decimalSeparator}](\\d*|-))?(E\\+\\d\\d)?$`);
};

const AMOUNT_PATTERNS = { '.': createAmountPattern(',', '.'), ',': createAmountPattern('.', ',') };

/** Returns the currency symbol or code that `text` starts or ends with. */
export const findCurrencyMark = (text: string): string | undefined => CURRENCY_MARK_PATTERN.exec(text)?.[0];

/** Reads a non-negative amount such as "$1,299.00", rounded to the 3 decimals that the server stores. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  // NFKC turns full-width digits and symbols into plain ones.
  const numberText = text.normalize('NFKC').replace(CURRENCY_MARK_PATTERN, '').trim();
  const match = AMOUNT_PATTERNS[decimalSeparator].exec(numberText);
  if (!match) return undefined;
  const [, whole = '', fraction = '', exponent = ''] = match;
  const amount = Number(`0${whole.replace(/\D/g, '')}.${fraction.replace('-', '')}${exponent}`);
  return Math.round(amount * 1000) / 1000;
}
