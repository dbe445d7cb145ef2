import { buildShootRecords, type Line, RETURNED } from '../../../test/buildShootWithItems';
import { explainUncleanRun } from './explainUncleanRun';
import { getReturnedCount, getWrapFlag, getWrapProgress, isCleanRun } from './wrapProgress';

const RETURNED_LINE: Line = { name: 'Tripod', ...RETURNED };
const FLAGGED_LINE: Line = { name: 'Lens', packed: true, wrapResult: 'damaged', flaggedCount: 1 };
const PENDING_LINE: Line = { name: 'Battery', quantity: 4, packedCount: 3 };
const UNPACKED_LINE: Line = { name: 'Tape', required: false };

const buildItems = (...lines: Line[]) => buildShootRecords({}, ...lines).listItems();

it('counts every line that has a packed unit', () => {
  expect(getWrapProgress(buildItems(RETURNED_LINE, FLAGGED_LINE, PENDING_LINE, UNPACKED_LINE))).toEqual({
    totalCount: 3,
    resolvedCount: 2,
    pendingCount: 1,
    flaggedCount: 1,
  });
});

it('is a clean run when every packed item is returned', () => {
  expect(isCleanRun({ leftWithMissing: [] }, buildItems(RETURNED_LINE, UNPACKED_LINE))).toBe(true);
});

it.each([
  ['1 item is flagged', [], [RETURNED_LINE, FLAGGED_LINE]],
  ['you left without 1 required item', ['skipped'], [RETURNED_LINE]],
  ['nothing was packed', [], [UNPACKED_LINE]],
  ['was not checked', [], [RETURNED_LINE, PENDING_LINE]],
])('is not a clean run, with the reason "%s"', (reason, leftWithMissing, lines) => {
  const items = buildItems(...lines);
  expect(isCleanRun({ leftWithMissing }, items)).toBe(false);
  expect(explainUncleanRun({ leftWithMissing }, items)).toContain(reason);
});

it.each([
  [1, 1],
  [0, 3],
  [4, 3],
])('reads a flaggedCount of %i on 3 packed units as %i', (flaggedCount, count) => {
  const [item] = buildItems({ ...PENDING_LINE, wrapResult: 'missing', flaggedCount });
  expect(getWrapFlag(item)).toEqual({ kind: 'missing', count, totalCount: 3 });
});

it.each([
  [{ wrapResult: 'pending' }, 0],
  [{ wrapResult: 'returned' }, 3],
  [{ wrapResult: 'missing', flaggedCount: 1 }, 2],
  [{ wrapResult: 'damaged', flaggedCount: 3 }, 0],
] as const)('counts the returned units of 3 with %j as %i', (fields, expectedCount) => {
  expect(getReturnedCount(buildItems({ ...PENDING_LINE, ...fields })[0])).toBe(expectedCount);
});
