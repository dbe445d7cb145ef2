import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Badge } from '../../components/badge/Badge';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { Icon } from '../../components/icon/Icon';
import { ListRow } from '../../components/list-row/ListRow';
import { summarizeKit } from '../../features/kits/kitSummary';
import type { Kit } from '../../features/records/types';
import { formatCount, joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';

export const KitRow = ({ kit }: { kit: Kit }) => {
  const navigation = useAppNavigation();
  const { itemCount, flaggedCount, mainCategory } = useRecords((records) => summarizeKit(records, kit.id));
  const flaggedLabel = flaggedCount > 0 ? `${flaggedCount} flagged` : undefined;
  return (
    <ListRow
      title={kit.name}
      detail={joinDetails(formatCount(itemCount, 'item'), kit.clientName)}
      statusLabel={flaggedLabel}
      leading={<CategoryIcon category={mainCategory} />}
      trailing={
        flaggedLabel ? (
          <Badge isFilled label={flaggedLabel} tone="warning" />
        ) : (
          <Icon source={ChevronRight} tone="muted" />
        )
      }
      onPress={() => navigation.navigate('KitEditor', { kitId: kit.id })}
    />
  );
};
