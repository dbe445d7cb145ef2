import type { FlagEvent } from '../../features/records/types';
import { FlagBadge } from '../flag-badge/FlagBadge';

/** The badge without its count, which would leave a row too little width for the name. The row's detail has the count. */
export const FlagKindBadge = ({ kind }: Pick<FlagEvent, 'kind'>) => (
  <FlagBadge flag={{ kind, count: 1, totalCount: 1 }} />
);
