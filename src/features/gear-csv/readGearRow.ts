import { gearSchema } from '../../validation/gearSchema';
import type { GearFields } from '../gear/gearChanges';
import type { DecimalSeparator } from '../money/parseAmount';
import { formatCount } from '../text/text';
import { isPlaceholder, quoteCell } from './cellText';
import { classifyRow } from './classifyRow';
import type { ColumnReader } from './ColumnReader';
import { type ColumnMapping, FIELD_LABELS, type GearField } from './columns';
import type { DateOrder } from './parseDate';
import type { CsvRow } from './readCsvTable';

const YES_PATTERN = /^(yes|y|true|1|x)$/i;
const NO_PATTERN = /^(no|n|false|0)$/i;
// A spreadsheet turns 320211000098 into 3.20211E+11, and the last digits are gone.
const ROUNDED_SERIAL_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const TOTAL_PATTERN = /^(sub|grand )?totals?:?$/i;

/** A row's text for each field. An empty string stands for no value. */
export type RowTexts = Record<GearField, string>;

export type ColumnReaders = {
  value: ColumnReader<DecimalSeparator, number>;
  purchaseDate: ColumnReader<DateOrder, string>;
};

export function pickRowTexts({ cells }: CsvRow, mapping: ColumnMapping): RowTexts {
  const getCell = (field: GearField) => (mapping[field] === undefined ? '' : (cells[mapping[field]] ?? ''));
  const getOptionalCell = (field: GearField) => (isPlaceholder(getCell(field)) ? '' : getCell(field));
  const brand = getOptionalCell('brand');
  const model = getOptionalCell('model');
  const brandAndModel = model.toLowerCase().startsWith(brand.toLowerCase())
    ? model
    : `${brand} ${model}`.trim();
  return {
    name: mapping.name === undefined ? brandAndModel : getCell('name'),
    brand,
    model,
    serial: getOptionalCell('serial').replace(/^'(?=\d+$)/, ''),
    category: getOptionalCell('category'),
    highValue: getOptionalCell('highValue'),
    value: getOptionalCell('value'),
    // Homebox writes an unset date as year 1.
    purchaseDate: getOptionalCell('purchaseDate').replace(/^0001-01-01.*/, ''),
  };
}

/** Returns why the row's cells cannot be matched to the `columnCount` columns, if so. */
export function findLayoutProblem(
  { cells, malformedLineCount }: CsvRow,
  columnCount: number,
): string | undefined {
  if (malformedLineCount === 1) return 'A quotation mark is out of place';
  if (malformedLineCount) {
    return `An unclosed quotation mark hides this row and ${formatCount(malformedLineCount - 1, 'line')} below it`;
  }
  if (cells.slice(columnCount).some(Boolean))
    return 'More cells than columns. Put text with a comma in quotes';
  return undefined;
}

function findTextProblem({ name, serial, highValue, purchaseDate }: RowTexts): string | undefined {
  if (TOTAL_PATTERN.test(name)) return 'This is a total, not an item';
  if (ROUNDED_SERIAL_PATTERN.test(serial))
    return `A spreadsheet rounded the serial to ${serial}. Format it as text`;
  if (/^\d{5}$/.test(purchaseDate))
    return `${purchaseDate} is a spreadsheet's day number. Format it as a date`;
  if (highValue && !YES_PATTERN.test(highValue) && !NO_PATTERN.test(highValue)) {
    return `High-value ${quoteCell(highValue)} isn't yes or no`;
  }
  return undefined;
}

export function readGearRow(
  texts: RowTexts,
  readers: ColumnReaders,
): { fields: GearFields } | { problem: string } {
  const problem = findTextProblem(texts);
  if (problem) return { problem };

  const amount = texts.value ? readers.value.readCell(texts.value) : { value: null };
  const date = texts.purchaseDate ? readers.purchaseDate.readCell(texts.purchaseDate) : { value: null };
  if (amount === 'invalid')
    return { problem: `Value ${quoteCell(texts.value)} isn't an amount such as 1299.50` };
  if (amount === 'ambiguous')
    return { problem: `Value ${quoteCell(texts.value)} is unclear. Choose its format above` };
  if (date === 'invalid')
    return { problem: `${quoteCell(texts.purchaseDate)} isn't a date such as 2024-03-15` };
  if (date === 'ambiguous')
    return { problem: `Date ${quoteCell(texts.purchaseDate)} is unclear. Choose its format above` };

  // The parser sees only text that passed the length limits, so its fields are filled in afterwards.
  const result = gearSchema.safeParse({
    ...texts,
    category: 'other',
    highValue: false,
    value: amount.value,
    purchaseDate: date.value,
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${FIELD_LABELS[path[0] as GearField]}: ${message}`,
    );
    return { problem: problems.join('. ') };
  }
  const { category, highValue } = classifyRow(texts);
  return {
    fields: {
      ...result.data,
      category,
      highValue: texts.highValue ? YES_PATTERN.test(texts.highValue) : highValue,
    },
  };
}
