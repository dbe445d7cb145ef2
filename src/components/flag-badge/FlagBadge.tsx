import { formatFlagLabel } from '../../features/gear/gearStatus';
import type { FlagEvent } from '../../features/records/types';
import type { Tone } from '../../theme/theme';
import { Badge } from '../badge/Badge';

export const FLAG_TONES: Record<FlagEvent['kind'], Tone> = { missing: 'danger', damaged: 'warning' };

type Props = { flag: Pick<FlagEvent, 'kind' | 'count' | 'totalCount'> };

export const FlagBadge = ({ flag }: Props) => (
  <Badge isFilled label={formatFlagLabel(flag)} tone={FLAG_TONES[flag.kind]} />
);
