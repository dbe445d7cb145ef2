import ListPlus from 'lucide-react-native/icons/list-plus';
import { Button } from '../../components/button/Button';
import { Checklist } from '../../components/checklist/Checklist';
import { ItemSheetHost } from '../../components/checklist/ItemSheetHost';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { IconButton } from '../../components/icon-button/IconButton';
import { PackRow } from '../../components/pack-row/PackRow';
import { ProgressHeader } from '../../components/progress-header/ProgressHeader';
import { Screen } from '../../components/screen/Screen';
import type { ShootScreenProps } from '../../components/screen/withShoot';
import { withOpenShoot } from '../../components/with-open-shoot/withOpenShoot';
import { getPackProgress } from '../../features/packing/packingChanges';
import { hasReachedState, listShootItems } from '../../features/shoots/shootState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useRecords } from '../../hooks/useRecords';
import { PackCountSheet } from './PackCountSheet';

const PackProgress = ({ shoot }: ShootScreenProps) => {
  const { packedCount, totalCount, blockingCount } = useRecords((records) =>
    getPackProgress(listShootItems(records, shoot.id)),
  );
  return (
    <ProgressHeader
      value={packedCount}
      total={totalCount}
      unitLabel="packed"
      caption={shoot.title}
      status={blockingCount > 0 ? `${blockingCount} required left` : 'All required packed'}
      statusTone={blockingCount > 0 ? 'warning' : 'foreground'}
    />
  );
};

const Pack = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const isEmpty = useRecords((records) => listShootItems(records, shoot.id).length === 0);
  const openEditor = () => navigation.navigate('ShootEditor', { shootId: shoot.id });
  useFastPolling();

  return (
    <Screen
      title="Pack"
      headerAction={<IconButton icon={ListPlus} label="Edit this list" onPress={openEditor} />}
      actions={
        hasReachedState(shoot, 'on_site') ? (
          <Button label="Done" variant="primary" onPress={navigation.goBack} />
        ) : (
          <Button
            label="Ready to leave?"
            variant={isEmpty ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Gate', { shootId: shoot.id })}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyView
          artwork="other"
          title="Nothing to pack yet"
          message="Add a kit or single items to this shoot."
        >
          <Button label="Add a kit" variant="primary" onPress={openEditor} />
        </EmptyView>
      ) : (
        <ItemSheetHost ItemSheet={PackCountSheet}>
          <PackProgress shoot={shoot} />
          <Checklist
            listItems={(records) => listShootItems(records, shoot.id)}
            isComplete={(item) => item.packed}
            Row={PackRow}
          />
        </ItemSheetHost>
      )}
    </Screen>
  );
};

export const PackScreen = withOpenShoot(Pack);
