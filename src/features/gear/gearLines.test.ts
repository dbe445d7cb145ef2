import { appendLines, diffLines } from './gearLines';

const buildLine = (gearId: string, quantity = 1) => ({ gearId, quantity, required: true });

it('sorts lines into added, removed and kept', () => {
  const difference = diffLines(
    [buildLine('tripod'), buildLine('battery')],
    [buildLine('battery', 4), buildLine('flash')],
  );

  expect(difference).toEqual({
    added: [buildLine('flash')],
    removed: [buildLine('tripod')],
    kept: [{ before: buildLine('battery'), after: buildLine('battery', 4) }],
  });
});

it('appends only gear that is not listed yet', () => {
  const lines = appendLines([buildLine('battery', 4)], [buildLine('battery'), buildLine('flash')]);

  expect(lines).toEqual([buildLine('battery', 4), buildLine('flash')]);
});
