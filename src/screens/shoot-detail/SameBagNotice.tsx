import Backpack from 'lucide-react-native/icons/backpack';
import { Notice } from '../../components/notice/Notice';
import { findCarryOverSource } from '../../features/carry-over/carryOverOffers';
import type { Shoot } from '../../features/records/types';
import { useCarryOver } from '../../hooks/useCarryOver';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';

/** Repeats the wrap result's carry-over offer, for a user who left that screen with Done. */
export const SameBagNotice = ({ shoot }: { shoot: Shoot }) => {
  const carryOver = useCarryOver();
  const now = useNow();
  const sourceShoot = useRecords((records) => findCarryOverSource(records, shoot, now));
  if (!sourceShoot) return null;
  return (
    <Notice
      icon={Backpack}
      tone="foreground"
      message={`Still packed from ${sourceShoot.title}?`}
      action={{ label: 'Same bag', onPress: () => carryOver(sourceShoot.id, shoot.id) }}
    />
  );
};
