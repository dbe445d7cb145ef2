import { carryOverToShoot } from '../features/carry-over/carryOverChanges';
import { openShootScreen } from '../navigation/openShootScreen';
import { useAppNavigation } from './useAppNavigation';
import { useCommit } from './useCommit';

/** Returns a function that packs a done shoot's returned gear for the next shoot, and opens that shoot's gate. */
export function useCarryOver() {
  const navigation = useAppNavigation();
  const commit = useCommit();
  return (doneShootId: string, nextShootId: string) => {
    if (commit((records) => carryOverToShoot(records, doneShootId, nextShootId)))
      openShootScreen(navigation, 'Gate', nextShootId);
  };
}
