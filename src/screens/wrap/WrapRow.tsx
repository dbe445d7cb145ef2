import Flag from 'lucide-react-native/icons/flag';
import { CheckMark } from '../../components/check-mark/CheckMark';
import { useOpenItemSheet } from '../../components/checklist/ItemSheetHost';
import { FLAG_TONES, FlagBadge } from '../../components/flag-badge/FlagBadge';
import { IconButton } from '../../components/icon-button/IconButton';
import { ListRow } from '../../components/list-row/ListRow';
import { formatFlagLabel } from '../../features/gear/gearStatus';
import { findSerialSuffix } from '../../features/packing/checklist';
import { describeSerialSuffix } from '../../features/packing/describeItem';
import type { ShootItem } from '../../features/records/types';
import { appendQuantity, joinDetails } from '../../features/text/text';
import { markReturned, resetWrapResult } from '../../features/wrap/wrapChanges';
import { getWrapFlag } from '../../features/wrap/wrapProgress';
import { useCommit } from '../../hooks/useCommit';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

/** A tap marks the item returned, or pending again. On a flagged item it opens the flag, so that a stray tap loses no note. */
export const WrapRow = ({ item }: { item: ShootItem }) => {
  const commit = useCommit();
  const { haptics } = useServices();
  const openItemSheet = useOpenItemSheet();
  const serialText = useRecords((records) => describeSerialSuffix(findSerialSuffix(records, item)));
  const title = appendQuantity(item.nameSnapshot, item.packedCount);
  const flag = getWrapFlag(item);
  const isReturned = item.wrapResult === 'returned';
  const openFlagSheet = () => openItemSheet(item.id);

  function toggleReturned() {
    const setResult = isReturned ? resetWrapResult : markReturned;
    if (commit((records) => setResult(records, item.id))) haptics.play('tap');
  }

  if (flag)
    return (
      <ListRow
        title={title}
        detail={joinDetails(item.wrapNote, serialText)}
        detailTone={FLAG_TONES[flag.kind]}
        statusLabel={formatFlagLabel(flag)}
        leading={<CheckMark isChecked icon={Flag} tone={FLAG_TONES[flag.kind]} />}
        trailing={<FlagBadge flag={flag} />}
        onPress={openFlagSheet}
      />
    );

  return (
    <ListRow
      role="checkbox"
      isChecked={isReturned}
      title={title}
      titleTone={isReturned ? 'muted' : 'foreground'}
      detail={joinDetails(isReturned && 'Returned', serialText)}
      leading={<CheckMark isChecked={isReturned} />}
      action={
        <IconButton
          icon={Flag}
          label={[`Flag ${item.nameSnapshot}`, serialText].filter(Boolean).join(', ')}
          tone="muted"
          className="-mr-3"
          onPress={openFlagSheet}
        />
      }
      onPress={toggleReturned}
    />
  );
};
