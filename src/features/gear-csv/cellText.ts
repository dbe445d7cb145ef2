import { truncateText } from '../text/text';

const MAX_QUOTED_LENGTH = 24;

/** Text that a spreadsheet would run as a formula. Leading apostrophes match too, so that escaping is reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Puts a cell on one line, and removes the escapes that keep it text in a spreadsheet. */
export function cleanCell(cell: string): string {
  const text = cell.replace(/[\s\0-\x1f\u200b]+/g, ' ').trim();
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Whether `text` is what people and tools write for "no value". */
export const isPlaceholder = (text: string): boolean =>
  /^(|[-–—?]+|#?n\/?a|none|null|unknown|tbd)$/i.test(text);

export const quoteCell = (text: string): string =>
  text.length > MAX_QUOTED_LENGTH ? `"${truncateText(text, MAX_QUOTED_LENGTH)}..."` : `"${text}"`;
