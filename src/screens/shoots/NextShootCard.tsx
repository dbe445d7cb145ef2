import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Meter } from '../../components/meter/Meter';
import { NameTitle } from '../../components/name-title/NameTitle';
import { ShootBadge } from '../../components/shoot-badge/ShootBadge';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import type { Shoot } from '../../features/records/types';
import { getShootProgress } from '../../features/shoots/shootProgress';
import { listShootItems, SHOOT_STATE_LABELS } from '../../features/shoots/shootState';
import { formatCount, joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReadiness } from '../../hooks/useReadiness';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

/** Subscribes alone, so that a toggle on Pack does not render the card under it. */
const CardProgress = ({ shoot, warning }: { shoot: Shoot; warning: string }) => {
  const { value, total, unitLabel } = useRecords((records) =>
    getShootProgress(shoot, listShootItems(records, shoot.id)),
  );
  const progress = total === 0 ? 'No items yet' : `${value}/${total} ${unitLabel}`;
  return (
    <>
      <Meter value={value} total={total} label={progress} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption">{progress}</AppText>
        <AppText variant="caption" tone="warning">
          {warning}
        </AppText>
      </View>
    </>
  );
};

export const NextShootCard = ({ shoot, now }: { shoot: Shoot; now: Date }) => {
  const navigation = useAppNavigation();
  const { dates } = useServices();
  const { flaggedItemIds, doubleBookedItemIds } = useReadiness(shoot);
  const warning = joinDetails(
    flaggedItemIds.length > 0 && `${formatCount(flaggedItemIds.length, 'item')} flagged`,
    doubleBookedItemIds.length > 0 && `${doubleBookedItemIds.length} double-booked`,
  );
  const startText = `${dates.formatDay(shoot.start, now)} ${dates.formatTime(shoot.start)}`;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        `Next shoot: ${shoot.title}`,
        startText,
        SHOOT_STATE_LABELS[shoot.state],
        warning,
      )}
      className="active:opacity-60"
      onPress={() => navigation.navigate('ShootDetail', { shootId: shoot.id })}
    >
      <Viewfinder className="gap-2 p-5">
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" tone="muted" className="flex-1 uppercase">
            Next · {startText}
          </AppText>
          <ShootBadge shoot={shoot} />
        </View>
        <View>
          <NameTitle name={shoot.title} numberOfLines={2} />
          {shoot.clientName ? (
            <AppText tone="muted" numberOfLines={1}>
              {shoot.clientName}
            </AppText>
          ) : null}
        </View>
        <CardProgress shoot={shoot} warning={warning} />
      </Viewfinder>
    </Pressable>
  );
};
