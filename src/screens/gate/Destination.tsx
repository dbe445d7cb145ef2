import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import type { Shoot } from '../../features/records/types';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

/** Names the shoot, because a carry-over opens its gate without passing its detail. */
export const Destination = ({ shoot }: { shoot: Shoot }) => {
  const { dates } = useServices();
  const now = useNow();
  return (
    <View className="gap-1">
      <SectionTitle title="Heading to" />
      <AppText variant="heading" numberOfLines={2} className="pt-2">
        {shoot.title}
      </AppText>
      <AppText tone="muted">{dates.formatDayAndTimeRange(shoot.start, shoot.end, now)}</AppText>
      {shoot.address ? <AppText tone="muted">{shoot.address}</AppText> : null}
    </View>
  );
};
