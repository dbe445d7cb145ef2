import { memo } from 'react';
import { Badge } from '../../components/badge/Badge';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { FlagBadge } from '../../components/flag-badge/FlagBadge';
import { ListRow } from '../../components/list-row/ListRow';
import { findActiveFlag, formatFlagLabel } from '../../features/gear/gearStatus';
import type { GearItem } from '../../features/records/types';
import { formatCount, joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';

export const GearRow = memo(function GearRow({ gear }: { gear: GearItem }) {
  const navigation = useAppNavigation();
  const flag = useRecords((records) => findActiveFlag(records, gear.id));
  const kitCount = useRecords((records) => records.listBy('kitItem', 'gearId', gear.id).length);
  const lastSeen =
    flag?.kind === 'missing' && flag.shootTitleSnapshot && `Last seen: ${flag.shootTitleSnapshot}`;
  const kitText = kitCount > 0 ? `In ${formatCount(kitCount, 'kit')}` : null;
  return (
    <ListRow
      title={gear.name}
      detail={lastSeen || joinDetails(gear.highValue && 'High-value', gear.serial ?? kitText)}
      statusLabel={flag ? formatFlagLabel(flag) : 'OK'}
      leading={<CategoryIcon category={gear.category} />}
      trailing={flag ? <FlagBadge flag={flag} /> : <Badge label="OK" />}
      onPress={() => navigation.navigate('GearDetail', { gearId: gear.id })}
    />
  );
});
