import { useShallow } from 'zustand/react/shallow';
import type { RecordReader } from '../features/records/types';
import { useAccount, useAccountState } from './useAccount';

/**
 * Renders again when the result of `select` changes, compared one level deep. The result's own
 * values must be primitives, records or the reader's lists: a new nested object would never compare equal.
 */
export function useRecords<Value>(select: (records: RecordReader) => Value): Value {
  const { records } = useAccount().store;
  return useAccountState(useShallow(() => select(records)));
}
