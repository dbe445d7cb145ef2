import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListX from 'lucide-react-native/icons/list-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { ReadinessNotices } from '../../components/readiness-notices/ReadinessNotices';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import type { ShootScreenProps } from '../../components/screen/withShoot';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { Verdict } from '../../components/verdict/Verdict';
import { withOpenShoot } from '../../components/with-open-shoot/withOpenShoot';
import { sortShootItems } from '../../features/packing/checklist';
import { leaveForShoot, listBlockingItems } from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { hasReachedState, listShootItems } from '../../features/shoots/shootState';
import { formatCount } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { openShootScreen } from '../../navigation/openShootScreen';
import { Destination } from './Destination';
import { GateRow } from './GateRow';

const GateVerdict = ({ itemCount, blockingCount }: { itemCount: number; blockingCount: number }) => {
  if (itemCount === 0)
    return (
      <Verdict
        icon={ListX}
        tone="foreground"
        title="Nothing on this list"
        message="You can go on without one."
      />
    );
  if (blockingCount === 0)
    return (
      <Verdict
        icon={CircleCheck}
        tone="foreground"
        title="All set"
        message="Every required item is packed."
      />
    );
  const message = `${formatCount(blockingCount, 'required item is', 'required items are')} not packed`;
  return <Verdict icon={TriangleAlert} tone="warning" title="Hold on" message={message} />;
};

/** The blocking items, and those that blocked earlier: a row that disappeared would move the next one under the finger. */
function useListedItems(items: readonly ShootItem[]): ShootItem[] {
  const [listedIds, setListedIds] = useState<string[]>([]);
  const newIds = listBlockingItems(items)
    .map((item) => item.id)
    .filter((id) => !listedIds.includes(id));
  if (newIds.length > 0) setListedIds([...listedIds, ...newIds]);
  return sortShootItems(items.filter((item) => listedIds.includes(item.id)));
}

const Gate = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const commit = useCommit();
  const confirm = useConfirm();
  const { haptics } = useServices();
  useFastPolling();
  const items = useRecords((records) => listShootItems(records, shoot.id));
  const blockingItems = listBlockingItems(items);
  const listedItems = useListedItems(items);
  const optionalCount = items.filter((item) => !item.required && !item.packed).length;
  const isBlocked = blockingItems.length > 0;
  const shouldPass = isFocused && items.length > 0 && !isBlocked && !hasReachedState(shoot, 'on_site');

  useEffect(() => haptics.play(isBlocked ? 'warning' : 'success'), [isBlocked, haptics]);

  useEffect(() => {
    if (shouldPass) commit((records) => leaveForShoot(records, shoot.id));
  }, [shouldPass, commit, shoot.id]);

  function passGate() {
    if (commit((records) => leaveForShoot(records, shoot.id)))
      openShootScreen(navigation, 'OnSite', shoot.id);
  }

  async function overrideGate() {
    const isConfirmed = await confirm({
      title: `Leave without ${formatCount(blockingItems.length, 'required item')}?`,
      message: "Kitcall records what you skipped, and this shoot won't count as a clean run.",
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Go back',
      variant: 'caution',
    });
    if (isConfirmed) passGate();
  }

  return (
    <Screen
      title="Departure"
      actions={
        isBlocked ? (
          <>
            <Button
              label="Back to packing"
              variant="primary"
              onPress={() => navigation.popTo('Pack', { shootId: shoot.id })}
            />
            <Button label="Leave anyway" variant="caution" onPress={overrideGate} />
          </>
        ) : (
          <Button label="Go on site" variant="primary" onPress={passGate} />
        )
      }
    >
      <ScrollContent className="gap-3">
        <GateVerdict itemCount={items.length} blockingCount={blockingItems.length} />
        {listedItems.length > 0 && (
          <View>
            <SectionTitle title={isBlocked ? 'Still to pack' : 'Packed just now'} />
            {listedItems.map((item) => (
              <GateRow key={item.id} item={item} />
            ))}
          </View>
        )}
        {optionalCount > 0 && (
          <AppText variant="caption" tone="muted">
            {formatCount(optionalCount, 'optional item is', 'optional items are')} {isBlocked ? 'also ' : ''}
            unpacked.
          </AppText>
        )}
        <ReadinessNotices shoot={shoot} />
        {!isBlocked && <Destination shoot={shoot} />}
      </ScrollContent>
    </Screen>
  );
};

export const GateScreen = withOpenShoot(Gate);
