import { useCallback } from 'react';
import { showErrorToast } from '../components/toast/toast';
import { RuleError } from '../features/records/RuleError';
import type { RecordChange, RecordReader } from '../features/records/types';
import { useAccount } from './useAccount';

/** Returns a function that saves a feature function's changes as one write. On failure it shows why and returns false. */
export function useCommit(): (getChanges: (records: RecordReader) => RecordChange[]) => boolean {
  const { store } = useAccount();
  return useCallback(
    (getChanges) => {
      try {
        store.commit(getChanges(store.records));
        return true;
      } catch (error) {
        showErrorToast(
          error instanceof RuleError ? error.message : "Couldn't save. Your phone may be out of space.",
        );
        return false;
      }
    },
    [store],
  );
}
