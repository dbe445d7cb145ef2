import { useState } from 'react';
import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import { findShootNeedingGear, listSwapCandidates, swapItem } from '../../features/readiness/readiness';
import type { GearItem, Shoot, ShootItem } from '../../features/records/types';
import { useCommit } from '../../hooks/useCommit';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../app-text/AppText';
import { Badge } from '../badge/Badge';
import { CategoryIcon } from '../category-icon/CategoryIcon';
import { ListRow } from '../list-row/ListRow';
import { Sheet } from '../sheet/Sheet';

export type ReadinessWarning = { item: ShootItem; problem: string };

type CandidateProps = { gear: GearItem; overlappingShoots: Shoot[]; onPress(): void };

const CandidateRow = ({ gear, overlappingShoots, onPress }: CandidateProps) => {
  const otherShoot = useRecords((records) => findShootNeedingGear(records, overlappingShoots, gear.id));
  return (
    <ListRow
      title={gear.name}
      detail={otherShoot ? `Also needed for ${otherShoot.title}` : gear.serial}
      detailTone={otherShoot ? 'warning' : 'muted'}
      leading={<CategoryIcon category={gear.category} />}
      onPress={onPress}
    />
  );
};

type CandidatesProps = { item: ShootItem; overlappingShoots: Shoot[]; onChoose(gearId: string): void };

const Candidates = ({ item, overlappingShoots, onChoose }: CandidatesProps) => {
  const candidates = useRecords((records) => listSwapCandidates(records, item));
  const instruction =
    item.packedCount > 0
      ? 'Take it out of your bag, and choose what goes instead.'
      : 'Choose what goes instead.';
  return (
    <View>
      <AppText tone="muted" className="pb-2">
        {candidates.length > 0
          ? `${instruction} Your kits don't change.`
          : `Nothing else under ${CATEGORY_LABELS[item.categorySnapshot]} is OK and off this list. Add a spare in Gear, or edit the shoot.`}
      </AppText>
      {candidates.map((gear) => (
        <CandidateRow
          key={gear.id}
          gear={gear}
          overlappingShoots={overlappingShoots}
          onPress={() => onChoose(gear.id)}
        />
      ))}
    </View>
  );
};

type Props = {
  warnings: ReadinessWarning[];
  /** Without it, the sheet first lists `warnings` to choose from. */
  initialItemId?: string;
  overlappingShoots: Shoot[];
  onClose(): void;
};

export const SwapSheet = ({ warnings, initialItemId, overlappingShoots, onClose }: Props) => {
  const commit = useCommit();
  const [itemId, setItemId] = useState(initialItemId);
  const chosenItem = warnings.find(({ item }) => item.id === itemId)?.item;

  function commitSwap(item: ShootItem, gearId: string) {
    commit((records) => swapItem(records, item.id, gearId));
    onClose();
  }

  return (
    <Sheet title={chosenItem ? `Swap ${chosenItem.nameSnapshot}` : 'Needs a look'} onClose={onClose}>
      {chosenItem ? (
        <Candidates
          item={chosenItem}
          overlappingShoots={overlappingShoots}
          onChoose={(gearId) => commitSwap(chosenItem, gearId)}
        />
      ) : (
        <View>
          {warnings.map(({ item, problem }) => (
            <ListRow
              key={item.id}
              title={item.nameSnapshot}
              detail={problem}
              detailTone="warning"
              statusLabel="swap"
              leading={<CategoryIcon category={item.categorySnapshot} />}
              trailing={<Badge label="Swap" tone="foreground" />}
              onPress={() => setItemId(item.id)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};
