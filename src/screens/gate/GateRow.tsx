import ScanLine from 'lucide-react-native/icons/scan-line';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { FlagKindBadge } from '../../components/flag-kind-badge/FlagKindBadge';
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
      trailing={
        <>
          {flag && <FlagKindBadge kind={flag.kind} />}
          {needsVerification(item) && !item.packed ? (
            <Icon source={ScanLine} size={28} />
          ) : (
            <PackMark item={item} />
          )}
        </>
      }
    />
  );
};
