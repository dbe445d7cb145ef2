import type { Shoot } from '../../features/records/types';
import { SHOOT_STATE_LABELS } from '../../features/shoots/shootState';
import { Badge } from '../badge/Badge';

export const ShootBadge = ({ shoot: { state } }: { shoot: Shoot }) => {
  const isUnderWay = state !== 'planned' && state !== 'done';
  return (
    <Badge
      label={SHOOT_STATE_LABELS[state]}
      tone={isUnderWay ? 'foreground' : 'muted'}
      isFilled={isUnderWay}
    />
  );
};
