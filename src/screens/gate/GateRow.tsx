import ScanLine from 'lucide-react-native/icons/scan-line';
import { Pressable } from 'react-native';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { FlagBadge } from '../../components/flag-badge/FlagBadge';
import { Icon } from '../../components/icon/Icon';
import { ListRow } from '../../components/list-row/ListRow';
import { PackMark } from '../../components/pack-row/PackMark';
import { usePackRow } from '../../components/pack-row/usePackRow';
import { needsVerification } from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { appendQuantity } from '../../features/text/text';

export const GateRow = ({ item }: { item: ShootItem }) => {
  const { rowProps, flag } = usePackRow(item);
  return (
    <ListRow
      {...rowProps}
      title={appendQuantity(item.nameSnapshot, item.quantity)}
      leading={<CategoryIcon category={item.categorySnapshot} />}
      trailing={flag && <FlagBadge flag={flag} />}
      action={
        // In `trailing` the box would wrap below the text with the badge. Screen readers get the row alone.
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="w-12 items-end justify-center self-stretch active:opacity-50"
          onPress={() => rowProps.onPress()}
        >
          {needsVerification(item) && !item.packed ? (
            <Icon source={ScanLine} size={28} />
          ) : (
            <PackMark item={item} />
          )}
        </Pressable>
      }
    />
  );
};
