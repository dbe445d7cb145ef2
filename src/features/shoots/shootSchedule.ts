import type { Shoot } from '../records/types';
import { compareStrings } from '../text/text';

/** Upcoming shoots are soonest first, and past shoots latest first. */
export function partitionShoots(shoots: readonly Shoot[], now: Date): { upcoming: Shoot[]; past: Shoot[] } {
  const nowText = now.toISOString();
  const isUpcoming = (shoot: Shoot) => shoot.state !== 'done' && shoot.end > nowText;
  return {
    upcoming: shoots.filter(isUpcoming).sort((first, second) => compareStrings(first.start, second.start)),
    past: shoots
      .filter((shoot) => !isUpcoming(shoot))
      .sort((first, second) => compareStrings(second.start, first.start)),
  };
}
