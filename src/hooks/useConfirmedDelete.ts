import { useConfirm } from '../components/confirm-dialog/ConfirmProvider';
import type { RecordChange } from '../features/records/types';
import { useCommit } from './useCommit';

/** Returns a function that asks first, then commits `changes`. It resolves to whether they were saved. */
export function useConfirmedDelete() {
  const confirm = useConfirm();
  const commit = useCommit();
  return async (name: string, consequence: string, changes: RecordChange[]): Promise<boolean> =>
    (await confirm({ title: `Delete ${name}?`, message: consequence, confirmLabel: 'Delete' })) &&
    commit(() => changes);
}
