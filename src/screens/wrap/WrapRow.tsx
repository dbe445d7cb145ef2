import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { createContext, useContext } from 'react';
import { CheckMark } from '../../components/check-mark/CheckMark';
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

/** Opens the screen's flag sheet. A row cannot hold the sheet, because the list recycles rows. */
export const OpenFlagSheetContext = createContext<(item: ShootItem) => void>(() => undefined);

export const WrapRow = ({ item }: { item: ShootItem }) => {
  const commit = useCommit();
  const { haptics } = useServices();
  const openFlagSheet = useContext(OpenFlagSheetContext);
  const serialSuffix = useRecords((records) => findSerialSuffix(records, item));
  const flag = getWrapFlag(item);
  const isReturned = item.wrapResult === 'returned';
  const flagTone = flag && FLAG_TONES[flag.kind];

  function toggle() {
    if (
      commit((records) => (isReturned ? resetWrapResult(records, item.id) : markReturned(records, item.id)))
    )
      haptics.play('tap');
  }

  return (
    <ListRow
      role="checkbox"
      isChecked={isReturned}
      title={appendQuantity(item.nameSnapshot, item.packedCount)}
      titleTone={isReturned ? 'muted' : 'foreground'}
      detail={joinDetails(isReturned && 'Returned', item.wrapNote, describeSerialSuffix(serialSuffix))}
      detailTone={flagTone}
      statusLabel={flag && formatFlagLabel(flag)}
      leading={
        <CheckMark isChecked={item.wrapResult !== 'pending'} icon={flag ? Flag : Check} tone={flagTone} />
      }
      trailing={flag && <FlagBadge flag={flag} />}
      action={
        <IconButton
          icon={Flag}
          label={`Flag ${item.nameSnapshot}`}
          tone={flagTone ?? 'muted'}
          className="-mr-3"
          onPress={() => openFlagSheet(item)}
        />
      }
      onPress={toggle}
    />
  );
};
