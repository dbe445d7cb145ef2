import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Badge } from '../../components/badge/Badge';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { Icon } from '../../components/icon/Icon';
import { countKitItems, listKitCategories } from '../../features/kits/kitSummary';
import type { Kit } from '../../features/records/types';
import { formatCount, joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { isTextLarge } from '../../theme/textScale';

export const KitCard = ({ kit }: { kit: Kit }) => {
  const navigation = useAppNavigation();
  const { itemCount, flaggedCount } = useRecords((records) => countKitItems(records, kit.id));
  const categories = useRecords((records) => listKitCategories(records, kit.id));
  const detail = joinDetails(formatCount(itemCount, 'item'), kit.clientName);
  const flaggedLabel = flaggedCount > 0 && `${flaggedCount} flagged`;
  const badge = flaggedLabel && <Badge isFilled label={flaggedLabel} tone="warning" />;
  const isBadgeBelow = isTextLarge();
  return (
    <Pressable
      role="button"
      aria-label={[kit.name, detail, flaggedLabel].filter(Boolean).join(', ')}
      className="mt-3 gap-3 border-2 border-divider bg-surface p-4 active:opacity-60"
      onPress={() => navigation.navigate('KitEditor', { kitId: kit.id })}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {kit.name}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        {badge && !isBadgeBelow ? badge : <Icon source={ChevronRight} tone="muted" />}
      </View>
      {badge && isBadgeBelow ? <View className="flex-row">{badge}</View> : null}
      {categories.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {categories.map((category) => (
            <CategoryIcon key={category} category={category} size={30} />
          ))}
        </View>
      )}
    </Pressable>
  );
};
