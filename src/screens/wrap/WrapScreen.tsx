import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../components/button/Button';
import { Checklist } from '../../components/checklist/Checklist';
import { ItemSheetHost } from '../../components/checklist/ItemSheetHost';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { IconButton } from '../../components/icon-button/IconButton';
import { ProgressHeader } from '../../components/progress-header/ProgressHeader';
import { Screen } from '../../components/screen/Screen';
import type { ShootScreenProps } from '../../components/screen/withShoot';
import { withOpenShoot } from '../../components/with-open-shoot/withOpenShoot';
import type { RecordReader } from '../../features/records/types';
import { listShootItems } from '../../features/shoots/shootState';
import { finishWrap } from '../../features/wrap/wrapChanges';
import { getWrapProgress, listWrappedItems } from '../../features/wrap/wrapProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useRecords } from '../../hooks/useRecords';
import { openShootScreen } from '../../navigation/openShootScreen';
import { MarkRestButton } from './MarkRestButton';
import { WrapFlagSheet } from './WrapFlagSheet';
import { WrapRow } from './WrapRow';

const useWrapProgress = (shootId: string) =>
  useRecords((records) => getWrapProgress(listShootItems(records, shootId)));

const WrapProgress = ({ shoot }: ShootScreenProps) => {
  const { resolvedCount, totalCount, flaggedCount } = useWrapProgress(shoot.id);
  return (
    <ProgressHeader
      value={resolvedCount}
      total={totalCount}
      unitLabel="accounted for"
      caption="accounted for"
      status={flaggedCount > 0 ? `${flaggedCount} flagged` : undefined}
    />
  );
};

const FinishButton = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { pendingCount } = useWrapProgress(shoot.id);

  function finishShoot() {
    if (commit((records) => finishWrap(records, shoot.id)))
      openShootScreen(navigation, 'WrapResult', shoot.id);
  }

  const isBlocked = pendingCount > 0;
  return (
    <Button
      label={isBlocked ? `Finish · ${pendingCount} left` : 'Finish'}
      variant="primary"
      disabled={isBlocked}
      onPress={finishShoot}
    />
  );
};

const Wrap = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const listItems = (records: RecordReader) => listWrappedItems(listShootItems(records, shoot.id));
  const isEmpty = useRecords((records) => listItems(records).length === 0);
  useFastPolling();

  return (
    <Screen
      title="Wrap"
      headerAction={
        <IconButton
          icon={KeyRound}
          label="Address and lockbox code"
          onPress={() => openShootScreen(navigation, 'OnSite', shoot.id)}
        />
      }
      actions={<FinishButton shoot={shoot} />}
    >
      {isEmpty ? (
        <EmptyView
          artwork="other"
          title="Nothing was packed"
          message="If you brought gear, check it on the pack list first."
        >
          <Button label="Open pack list" onPress={() => navigation.navigate('Pack', { shootId: shoot.id })} />
        </EmptyView>
      ) : (
        <ItemSheetHost ItemSheet={WrapFlagSheet}>
          <WrapProgress shoot={shoot} />
          <Checklist
            listItems={listItems}
            isComplete={(item) => item.wrapResult !== 'pending'}
            Row={WrapRow}
            footer={<MarkRestButton shootId={shoot.id} />}
          />
        </ItemSheetHost>
      )}
    </Screen>
  );
};

export const WrapScreen = withOpenShoot(Wrap);
