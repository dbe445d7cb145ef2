import { LIMITS } from '../../services/api/generated/constants';
import { normalizeSerial } from './serial';
import { listFragments, listSerialCandidates } from './serialCandidates';

/** Bounds the work on a photo of a whole page. */
const MAX_FRAGMENT_COUNT = 200;

export type MarkedCharacter = { character: string; isDifferent: boolean };

/** `expected` marks the characters that `read` lacks, and `read` marks those that are wrong or extra. */
export type SerialComparison = { expected: MarkedCharacter[]; read: MarkedCharacter[]; editCount: number };

/** Returns the Levenshtein distance between any prefix of `first` and any prefix of `second`. */
function createDistanceTable(first: string[], second: string[]): (row: number, column: number) => number {
  const distances: number[] = [];
  const getDistance = (row: number, column: number) =>
    row === 0 || column === 0 ? row + column : (distances[(row - 1) * second.length + column - 1] ?? 0);
  first.forEach((firstCharacter, row) => {
    second.forEach((secondCharacter, column) => {
      const substitution = getDistance(row, column) + Number(firstCharacter !== secondCharacter);
      distances.push(
        Math.min(substitution, getDistance(row, column + 1) + 1, getDistance(row + 1, column) + 1),
      );
    });
  });
  return getDistance;
}

function alignCharacters(expected: string[], read: string[]): SerialComparison {
  const getDistance = createDistanceTable(expected, read);
  const missingIndexes = new Set<number>();
  const wrongIndexes = new Set<number>();
  let row = expected.length;
  let column = read.length;
  while (row > 0 || column > 0) {
    const distance = getDistance(row, column);
    const substitutionCost = Number(expected[row - 1] !== read[column - 1]);
    if (row > 0 && column > 0 && distance === getDistance(row - 1, column - 1) + substitutionCost) {
      row -= 1;
      column -= 1;
      if (substitutionCost > 0) wrongIndexes.add(column);
    } else if (row > 0 && distance === getDistance(row - 1, column) + 1) missingIndexes.add(--row);
    else wrongIndexes.add(--column);
  }
  const markCharacters = (characters: string[], indexes: Set<number>) =>
    characters.map((character, index) => ({ character, isDifferent: indexes.has(index) }));
  return {
    expected: markCharacters(expected, missingIndexes),
    read: markCharacters(read, wrongIndexes),
    editCount: getDistance(expected.length, read.length),
  };
}

/** Compares `serial` with the closest part of `text`. Returns `undefined` if `text` has no word. */
export function compareSerial(serial: string, text: string): SerialComparison | undefined {
  const expected = [...normalizeSerial(serial)];
  // The likely serials come first, so that they win a tie with an unrelated word.
  return [...new Set([...listSerialCandidates(text), ...listFragments(text)])]
    .slice(0, MAX_FRAGMENT_COUNT)
    .map((fragment) =>
      alignCharacters(expected, [...normalizeSerial(fragment).slice(0, LIMITS.serialLength)]),
    )
    .sort((first, second) => first.editCount - second.editCount)[0];
}
