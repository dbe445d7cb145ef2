import { View } from 'react-native';
import { FactRow } from '../../components/fact-row/FactRow';
import { LockboxRow } from '../../components/lockbox-row/LockboxRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import type { Shoot } from '../../features/records/types';
import { useLockboxGuard } from '../../hooks/useLockboxGuard';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

export const ShootFacts = ({ shoot }: { shoot: Shoot }) => {
  const { dates } = useServices();
  const now = useNow();
  const { isRevealed, toggle } = useLockboxGuard();
  return (
    <View>
      <SectionTitle title="Details" />
      <FactRow label="When" value={dates.formatDayAndTimeRange(shoot.start, shoot.end, now)} />
      {shoot.address ? <FactRow label="Address" value={shoot.address} /> : null}
      {shoot.lockboxCode ? (
        <LockboxRow code={shoot.lockboxCode} isRevealed={isRevealed} onPress={toggle} />
      ) : null}
    </View>
  );
};
