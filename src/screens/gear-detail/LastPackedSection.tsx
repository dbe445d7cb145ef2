import { useCallback } from 'react';
import { View } from 'react-native';
import { AddressSection } from '../../components/address-section/AddressSection';
import { AppText } from '../../components/app-text/AppText';
import { LinkRow } from '../../components/link-row/LinkRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { findLastPackedShoot } from '../../features/gear/lastPacked';
import type { FlagEvent } from '../../features/records/types';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';

/** Where to start looking for a missing item. */
export const LastPackedSection = ({ flag }: { flag: FlagEvent }) => {
  const { gearId, shootId, shootTitleSnapshot } = flag;
  const navigation = useAppNavigation();
  const { dates } = useServices();
  const { records } = useAccount().store;
  const now = useNow();
  const { result, isRunning } = useTask(
    useCallback(() => findLastPackedShoot(records, { gearId, shootId }), [records, gearId, shootId]),
  );
  const shoot = useRecords((currentRecords) => result && currentRecords.get('shoot', result.id));
  const noShootText = shootTitleSnapshot
    ? `${shootTitleSnapshot}. That shoot was deleted.`
    : 'Not packed for any of your shoots.';

  return (
    <View>
      <SectionTitle title="Last packed for" />
      {shoot ? (
        <LinkRow
          title={shoot.title}
          detail={dates.formatDayAndTimeRange(shoot.start, shoot.end, now)}
          onPress={() => navigation.navigate('ShootDetail', { shootId: shoot.id })}
        />
      ) : (
        <AppText variant="caption" tone="muted" className="pt-3">
          {isRunning ? 'Looking through your shoots' : noShootText}
        </AppText>
      )}
      {shoot?.address ? <AddressSection address={shoot.address} /> : null}
    </View>
  );
};
