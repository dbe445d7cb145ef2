import { buildGear, buildShoot } from '../../../test/builders';
import { LIMITS } from '../api/generated/constants';
import { splitIntoBatches } from './splitIntoBatches';

const buildWrites = (writeCount: number, changes) =>
  Array.from({ length: writeCount }, (_, index) => ({ id: String(index), updatedAt: '', changes }));

it('returns no batch for an empty queue', () => {
  expect(splitIntoBatches([])).toEqual([]);
});

it('fills each batch up to the limit of changes, in order', () => {
  const writes = buildWrites(11, Array(1_000).fill(buildGear()));

  expect(splitIntoBatches(writes)).toEqual([writes.slice(0, 5), writes.slice(5, 10), writes.slice(10)]);
});

it('keeps each batch of three-byte characters under the limit of bytes', () => {
  const writes = buildWrites(2_000, [buildShoot({ notes: '鍵'.repeat(LIMITS.notesLength) })]);

  const batches = splitIntoBatches(writes);

  expect(batches.flat()).toHaveLength(writes.length);
  for (const batch of batches)
    expect(Buffer.byteLength(JSON.stringify({ writes: batch }))).toBeLessThan(LIMITS.pushBytes);
});
