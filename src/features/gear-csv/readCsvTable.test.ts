import { planCsvImport } from '../../../test/planCsvImport';
import { CSV_LIMITS, readCsvTable } from './readCsvTable';

const LINES = ['Name,Brand,Serial', 'Røde VideoMic,Røde,002100021', 'Trépied,Gitzo,'];
const CLEAN_FILE = `${LINES.join('\n')}\n`;

const readTable = (content: string | Uint8Array) => readCsvTable(Buffer.from(content));

it('keeps accents and the leading zeros of a serial', () => {
  expect(planCsvImport(CLEAN_FILE).items).toMatchObject([
    { name: 'Røde VideoMic', brand: 'Røde', serial: '002100021' },
    { name: 'Trépied', brand: 'Gitzo', serial: null },
  ]);
});

it.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF', LINES.join('\r\n')],
  ['mixed line endings', `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r`],
  ['empty rows', `\n${LINES.join('\n\n,,\n')}\n \n`],
  ['a title above the header', `My gear, spring 2026\n\n${CLEAN_FILE}`],
  ['a title that is also a known header', `Equipment\n${CLEAN_FILE}`],
  ['a title with commas above semicolons', `Gear, cases, cables, more\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ["Excel's separator line", `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['a repeated header', [LINES[0], LINES[1], LINES[0], LINES[2]].join('\n')],
  ['a code fence and a ruled line', ['```csv', ...LINES, '---,---', '```'].join('\n')],
  ['padded cells', CLEAN_FILE.replaceAll(',', ' , ')],
  ['a serial kept as text by a formula', CLEAN_FILE.replace('002100021', '="002100021"')],
  ['a serial kept as text by an apostrophe', CLEAN_FILE.replace('002100021', "'002100021")],
])('reads a file with %s like a clean one', (_description, content) => {
  const { items, problemRows } = planCsvImport(content);

  expect(items).toEqual(planCsvImport(CLEAN_FILE).items);
  expect(problemRows).toEqual([]);
});

it.each([
  ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Name\nTripod', 'utf16le')],
])('refuses %s and names the encoding to use', (_description, bytes) => {
  expect(() => readTable(bytes)).toThrow(/Save it as CSV UTF-8/);
});

it('numbers rows as a spreadsheet does', () => {
  const { rows } = readTable('My gear\n\nName\n"Two\nlines"\n\nTripod');

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 4, 6]);
});

it('reads 10,000 quoted rows under a title', () => {
  const names = Array.from({ length: CSV_LIMITS.rowCount }, (_, index) => `Cable, "red" ${index}`);
  const lines = names.map((name) => `"${name.replaceAll('"', '""')}"`);

  const { rows } = readTable(['My gear', 'Name', ...lines].join('\n'));

  expect(rows.slice(1)).toEqual(names.map((name, index) => ({ rowNumber: index + 3, cells: [name] })));
});

it.each([
  ['more than 10,000 rows', `Name\n${'Cable\n'.repeat(CSV_LIMITS.rowCount + 1)}`, /more than 10,000 rows/],
  ['more than 5 MB', 'x'.repeat(CSV_LIMITS.byteCount + 1), /over 5 MB/],
  [
    'more than 200 columns',
    `Name\nTripod${',x'.repeat(CSV_LIMITS.columnCount)}`,
    /Row 2 has more than 200 columns/,
  ],
  ['a quotation that never ends', `Name\n"${'Cable\n'.repeat(20_000)}`, /Row 2 is too long/],
  ['no content', '', /no gear/],
  ['only a header', 'Name,Serial\n', /no gear/],
])('refuses a file with %s', (_description, content, expectedMessage) => {
  expect(() => readTable(content)).toThrow(expectedMessage);
});
