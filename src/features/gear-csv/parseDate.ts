export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

const PART_INDEXES: Record<DateOrder, { year: number; month: number; day: number }> = {
  dayFirst: { day: 0, month: 1, year: 2 },
  monthFirst: { month: 0, day: 1, year: 2 },
  yearFirst: { year: 0, month: 1, day: 2 },
};

const FIRST_TWO_DIGIT_YEAR = 1970;

function splitDate(text: string): string[] {
  const dateText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(t|,? )\d{1,2}:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  return /^(\d{4})(\d\d)(\d\d)$/.exec(dateText)?.slice(1) ?? dateText.split(/[-/., ]+/).filter(Boolean);
}

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** Returns `yyyy-MM-dd`, or `undefined` if `text` is no date in that order. A time of day is ignored. */
export function parseDate(text: string, order: DateOrder): string | undefined {
  const parts = splitDate(text);
  const indexes = PART_INDEXES[order];
  const [yearText = '', monthText = '', dayText = ''] = [indexes.year, indexes.month, indexes.day].map(
    (index) => parts[index],
  );
  if (parts.length !== 3 || !/^(\d\d|\d{4})$/.test(yearText) || !/^\d{1,2}$/.test(dayText)) return undefined;
  // Spreadsheets write 12-Mar-24 with the day first, in every region.
  if (order === 'yearFirst' && yearText.length === 2 && /\D/.test(monthText)) return undefined;

  let year = Number(yearText);
  if (yearText.length === 2) year += 1900 + year >= FIRST_TWO_DIGIT_YEAR ? 1900 : 2000;
  const monthIndex = parseMonth(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const isRealDate = date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex;
  return isRealDate ? date.toISOString().slice(0, 10) : undefined;
}
