import { AppText } from '../../components/app-text/AppText';
import { Fraction } from '../../components/fraction/Fraction';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import type { Shoot } from '../../features/records/types';
import { getShootProgress } from '../../features/shoots/shootProgress';
import { listShootItems } from '../../features/shoots/shootState';
import { joinDetails } from '../../features/text/text';
import { useRecords } from '../../hooks/useRecords';

export const ProgressPanel = ({ shoot }: { shoot: Shoot }) => {
  const { value, total, unitLabel } = useRecords((records) =>
    getShootProgress(shoot, listShootItems(records, shoot.id)),
  );
  const kitNames = useRecords((records) =>
    shoot.kitIds.flatMap((kitId) => records.get('kit', kitId)?.name ?? []),
  );
  return (
    <Viewfinder className="px-5 py-4">
      <Fraction value={value} total={total} />
      <AppText variant="caption" tone="muted">
        {joinDetails(`items ${unitLabel}`, shoot.isCleanRun && 'Clean run', kitNames.join(', '))}
      </AppText>
    </Viewfinder>
  );
};
