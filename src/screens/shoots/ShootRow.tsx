import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { ListRow } from '../../components/list-row/ListRow';
import { ShootBadge } from '../../components/shoot-badge/ShootBadge';
import type { Shoot } from '../../features/records/types';
import { SHOOT_STATE_LABELS } from '../../features/shoots/shootState';
import { joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';

type Props = { shoot: Shoot; isPast: boolean; currentYear: number };

export const ShootRow = memo(function ShootRow({ shoot, isPast, currentYear }: Props) {
  const navigation = useAppNavigation();
  const { dates } = useServices();
  const start = new Date(shoot.start);
  const isUnwrapped = isPast && shoot.state !== 'done';
  const outcome = isUnwrapped ? 'Never wrapped' : shoot.isCleanRun && 'Clean run';
  return (
    <ListRow
      title={shoot.title}
      detail={joinDetails(
        start.getFullYear() !== currentYear && String(start.getFullYear()),
        outcome || dates.formatTime(start),
        shoot.clientName,
      )}
      detailTone={isUnwrapped ? 'warning' : 'muted'}
      statusLabel={`${dates.formatMonthAndDay(start)}, ${SHOOT_STATE_LABELS[shoot.state]}`}
      leading={
        <View className="min-w-11 items-center">
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3} className="uppercase">
            {dates.formatMonth(start)}
          </AppText>
          <AppText variant="header">{start.getDate()}</AppText>
        </View>
      }
      trailing={<ShootBadge shoot={shoot} />}
      onPress={() => navigation.navigate('ShootDetail', { shootId: shoot.id })}
    />
  );
});
