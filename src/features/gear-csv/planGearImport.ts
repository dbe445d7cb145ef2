import type { GearFields } from '../gear/gearChanges';
import { type DecimalSeparator, findCurrencyMark, parseAmount } from '../money/parseAmount';
import type { GearItem } from '../records/types';
import type { Task } from '../tasks/Task';
import { type Ambiguity, ColumnReader } from './ColumnReader';
import { type ColumnMapping, detectMapping, normalizeHeader } from './columns';
import { DuplicateFinder } from './DuplicateFinder';
import { type DateOrder, parseDate } from './parseDate';
import type { CsvRow, CsvTable } from './readCsvTable';
import { type ColumnReaders, findLayoutProblem, pickRowTexts, readGearRow } from './readGearRow';

/** What the user can correct in the preview. */
export type ImportOptions = {
  mapping: ColumnMapping;
  hasHeader: boolean;
  /** Imports rows without a serial that repeat an earlier row, each as one more unit. */
  includesRepeats: boolean;
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
};

export type ReadyRow = { rowNumber: number; fields: GearFields };
export type SkippedRow = { rowNumber: number; name: string; reason: string };

export type ImportPlan = {
  readyRows: ReadyRow[];
  duplicateRows: SkippedRow[];
  problemRows: SkippedRow[];
  repeatCount: number;
  valueAmbiguity: Ambiguity<DecimalSeparator, number> | undefined;
  dateAmbiguity: Ambiguity<DateOrder, string> | undefined;
  /** The currency symbols and codes that the file gives for the values of `readyRows`. */
  currencyMarks: string[];
};

const getHeaders = (table: CsvTable): string[] => table.rows[0]?.cells ?? [];

export const detectImportOptions = (table: CsvTable): ImportOptions => ({
  mapping: detectMapping(getHeaders(table)),
  hasHeader: table.isHeaderRecognized,
  includesRepeats: false,
});

function listDataRows(table: CsvTable, hasHeader: boolean): CsvRow[] {
  if (!hasHeader) return table.rows;
  const headers = getHeaders(table);
  // Joined files and printed reports repeat their header.
  return table.rows.filter(({ cells }) => headers.some((header, index) => header !== (cells[index] ?? '')));
}

function createCurrencyMarkFinder(headers: string[], { value: valueIndex = -1 }: ColumnMapping) {
  const currencyIndex = headers.map(normalizeHeader).indexOf('currency');
  const headerMark = findCurrencyMark(/\(([^()]+)\)/.exec(headers[valueIndex] ?? '')?.[1] ?? '');
  return ({ cells }: CsvRow) =>
    findCurrencyMark(cells[valueIndex] ?? '') ?? findCurrencyMark(cells[currencyIndex] ?? '') ?? headerMark;
}

/** Sorts each row of `table` into ready, duplicate or problem. It changes nothing. */
export function* planGearImport(
  table: CsvTable,
  options: ImportOptions,
  ownedGear: readonly GearItem[],
): Task<ImportPlan> {
  const headers = options.hasHeader ? getHeaders(table) : [];
  const columnCount = options.hasHeader ? headers.length : Infinity;
  const rows = listDataRows(table, options.hasHeader);
  const totalCount = rows.length;
  const findRowCurrencyMark = createCurrencyMarkFinder(headers, options.mapping);
  const readers: ColumnReaders = {
    value: new ColumnReader(['.', ','], parseAmount, options.decimalSeparator),
    purchaseDate: new ColumnReader(['dayFirst', 'monthFirst', 'yearFirst'], parseDate, options.dateOrder),
  };
  const duplicates = new DuplicateFinder();

  for (const gear of ownedGear) {
    duplicates.addOwnedGear(gear);
    yield { doneCount: 0, totalCount };
  }
  const entries = [];
  for (const row of rows) {
    const entry = {
      row,
      texts: pickRowTexts(row, options.mapping),
      layoutProblem: findLayoutProblem(row, columnCount),
    };
    entries.push(entry);
    if (!entry.layoutProblem) {
      readers.value.addCell(entry.texts.value);
      readers.purchaseDate.addCell(entry.texts.purchaseDate);
    }
    yield { doneCount: 0, totalCount };
  }

  const readyRows: ReadyRow[] = [];
  const duplicateRows: SkippedRow[] = [];
  const problemRows: SkippedRow[] = [];
  const currencyMarks = new Set<string>();
  let repeatCount = 0;
  for (const [index, { row, texts, layoutProblem }] of entries.entries()) {
    yield { doneCount: index, totalCount };
    const { rowNumber } = row;
    // Duplicates come before validation, so that gear the user owns never counts as a problem.
    const duplicate = layoutProblem ? undefined : duplicates.matchRow(texts, rowNumber);
    if (duplicate?.isRepeat) repeatCount += 1;
    if (duplicate && !(duplicate.isRepeat && options.includesRepeats)) {
      duplicateRows.push({ rowNumber, name: texts.name, reason: duplicate.reason });
      continue;
    }
    const result = layoutProblem ? { problem: layoutProblem } : readGearRow(texts, readers);
    if ('problem' in result) {
      problemRows.push({ rowNumber, name: texts.name, reason: result.problem });
      continue;
    }
    duplicates.addRow(texts, rowNumber);
    readyRows.push({ rowNumber, fields: result.fields });
    const currencyMark = result.fields.value !== null && findRowCurrencyMark(row);
    if (currencyMark) currencyMarks.add(currencyMark);
  }

  return {
    readyRows,
    duplicateRows,
    problemRows,
    repeatCount,
    valueAmbiguity: readers.value.ambiguity,
    dateAmbiguity: readers.purchaseDate.ambiguity,
    currencyMarks: [...currencyMarks],
  };
}

/** Whether the user still has to say how the file writes its numbers or dates. */
export const needsFormatChoice = ({ valueAmbiguity, dateAmbiguity }: ImportPlan): boolean =>
  [valueAmbiguity, dateAmbiguity].some((ambiguity) => ambiguity && ambiguity.format === undefined);
