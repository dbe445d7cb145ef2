import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { usePullProgressLabel } from '../../hooks/useSyncSummary';
import { Button } from '../button/Button';
import { EmptyView } from '../empty-view/EmptyView';
import { LoadingView } from '../loading-view/LoadingView';
import { SyncIndicator } from '../sync-indicator/SyncIndicator';
import { Screen } from './Screen';

/** Before the first pull, an empty list does not mean an empty account. */
const FirstSyncView = ({ children }: { children: ReactNode }) => {
  const { engine } = useAccount();
  const { error, isSyncing } = useStore(engine.status);
  const progressLabel = usePullProgressLabel();
  const hasOwnChanges = useAccountState((state) => state.queuedCount > 0);
  if (hasOwnChanges) return children;
  if (!error) return <LoadingView message={progressLabel ?? 'Loading your account'} />;
  return (
    <EmptyView
      artwork={CloudOff}
      title="Not loaded yet"
      message="Kitcall needs a connection once to bring your account to this phone."
    >
      <Button label="Try again" variant="primary" isBusy={isSyncing} onPress={() => void engine.sync()} />
    </EmptyView>
  );
};

type Props = {
  title: string;
  actions?: ReactNode;
  /** Replaces the content and the actions while the account has nothing for this tab. */
  emptyView?: ReactNode;
  children: ReactNode;
};

export const TabScreen = ({ title, actions, emptyView, children }: Props) => {
  const hasSynced = useAccountState((state) => state.lastSyncedAt !== null);
  const emptyContent = hasSynced ? emptyView : <FirstSyncView>{emptyView}</FirstSyncView>;
  return (
    <Screen title={title} backButton="none" headerAction={<SyncIndicator />} actions={!emptyView && actions}>
      {emptyView ? emptyContent : children}
    </Screen>
  );
};
