import { useStore } from 'zustand';
import { formatCount } from '../features/text/text';
import { hasErrorCode } from '../services/api/Api';
import { useAccount, useAccountState } from './useAccount';

export type SyncCondition = 'synced' | 'waiting' | 'offline' | 'failing' | 'signedOut' | 'rejected';

const getFailureCondition = (error: Error) => (hasErrorCode(error, 'no_network') ? 'offline' : 'failing');

/** The sync state in the user's words. The most pressing condition wins. */
export function useSyncSummary(): { condition: SyncCondition; label: string } {
  const { engine, token } = useAccount();
  const failure = useStore(engine.status, ({ error }) => error && getFailureCondition(error));
  const queuedCount = useAccountState((state) => state.queuedCount);
  const rejectedCount = useAccountState((state) => state.rejectedWrites.length);
  const hasSynced = useAccountState((state) => state.lastSyncedAt !== null);

  if (rejectedCount > 0)
    return { condition: 'rejected', label: `${formatCount(rejectedCount, 'change')} couldn't be saved` };
  if (token === null) return { condition: 'signedOut', label: 'Sign in to sync' };
  if (failure)
    return { condition: failure, label: failure === 'offline' ? 'Offline' : "Can't sync right now" };
  if (queuedCount > 0)
    return { condition: 'waiting', label: `${formatCount(queuedCount, 'change')} waiting` };
  return hasSynced
    ? { condition: 'synced', label: 'Up to date' }
    : { condition: 'waiting', label: 'Syncing' };
}
