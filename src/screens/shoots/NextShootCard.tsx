import type { ReactNode } from 'react';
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

type FrameProps = { shoot: Shoot; label: string; warning: string; children: ReactNode };

/** Subscribes to the progress alone, so that a toggle on Pack does not render `children`. */
const CardFrame = ({ shoot, label, warning, children }: FrameProps) => {
  const navigation = useAppNavigation();
  const { value, total, unitLabel } = useRecords((records) =>
    getShootProgress(shoot, listShootItems(records, shoot.id)),
  );
  const progress = total === 0 ? 'No items yet' : `${value}/${total} ${unitLabel}`;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(label, progress, warning)}
      className="active:opacity-60"
      onPress={() => navigation.navigate('ShootDetail', { shootId: shoot.id })}
    >
      <Viewfinder className="gap-2 p-5">
        {children}
        <Meter value={value} total={total} label={progress} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="caption">{progress}</AppText>
          <AppText variant="caption" tone="warning">
            {warning}
          </AppText>
        </View>
      </Viewfinder>
    </Pressable>
  );
};

export const NextShootCard = ({ shoot, now }: { shoot: Shoot; now: Date }) => {
  const { dates } = useServices();
  const { flaggedItemIds, doubleBookedItemIds } = useReadiness(shoot);
  const warning = joinDetails(
    flaggedItemIds.length > 0 && `${formatCount(flaggedItemIds.length, 'item')} flagged`,
    doubleBookedItemIds.length > 0 && `${doubleBookedItemIds.length} double-booked`,
  );
  const startText = `${dates.formatDay(shoot.start, now)} ${dates.formatTime(shoot.start)}`;
  const label = joinDetails(`Next shoot: ${shoot.title}`, startText, SHOOT_STATE_LABELS[shoot.state]);

  return (
    <CardFrame shoot={shoot} label={label} warning={warning}>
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
    </CardFrame>
  );
};
