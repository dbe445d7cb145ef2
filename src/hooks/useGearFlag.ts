import { findActiveFlag } from '../features/gear/gearStatus';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/** The flag that decides the gear's status, with a line that says when and why. */
export function useGearFlag(gearId: string) {
  const { dates } = useServices();
  const flag = useRecords((records) => findActiveFlag(records, gearId));
  const flagText =
    flag && `Flagged on ${dates.formatMonthAndDay(flag.at)}${flag.note ? `: ${flag.note}` : ''}`;
  return { flag, flagText };
}
