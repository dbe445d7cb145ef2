import { useState } from 'react';
import { findActiveFlag, formatFlagLabel } from '../../features/gear/gearStatus';
import { findShootNeedingGear } from '../../features/readiness/readiness';
import type { RecordReader, Shoot, ShootItem } from '../../features/records/types';
import { useReadiness } from '../../hooks/useReadiness';
import { useRecords } from '../../hooks/useRecords';
import { Notice } from '../notice/Notice';
import { type ReadinessWarning, SwapSheet } from './SwapSheet';

const MAX_NOTICE_COUNT = 2;

function describeProblem(records: RecordReader, item: ShootItem, overlappingShoots: Shoot[]): string {
  const flag = findActiveFlag(records, item.gearId);
  if (flag) return flag.totalCount > 1 ? `has ${formatFlagLabel(flag)}` : `is ${flag.kind}`;
  return `is also needed for ${findShootNeedingGear(records, overlappingShoots, item.gearId)?.title}`;
}

/** Warns about flagged and double-booked gear on a shoot, and offers to swap it. Many warnings become one. */
export const ReadinessNotices = ({ shoot }: { shoot: Shoot }) => {
  const { overlappingShoots, flaggedItemIds, doubleBookedItemIds } = useReadiness(shoot);
  const itemIds = [...new Set([...flaggedItemIds, ...doubleBookedItemIds])];
  const items = useRecords((records) => itemIds.flatMap((id) => records.get('shootItem', id) ?? []));
  const problems = useRecords((records) =>
    items.map((item) => describeProblem(records, item, overlappingShoots)),
  );
  const warnings: ReadinessWarning[] = items.map((item, index) => ({ item, problem: problems[index] ?? '' }));
  const [sheet, setSheet] = useState<{ itemId?: string }>();

  return (
    <>
      {warnings.length > MAX_NOTICE_COUNT ? (
        <Notice
          message={`${warnings.length} items are flagged or needed at another shoot`}
          action={{ label: 'Review', onPress: () => setSheet({}) }}
        />
      ) : (
        warnings.map(({ item, problem }) => (
          <Notice
            key={item.id}
            message={`${item.nameSnapshot} ${problem}`}
            action={{
              label: 'Swap',
              accessibilityLabel: `Swap ${item.nameSnapshot}`,
              onPress: () => setSheet({ itemId: item.id }),
            }}
          />
        ))
      )}
      {sheet && (
        <SwapSheet
          warnings={warnings}
          initialItemId={sheet.itemId}
          overlappingShoots={overlappingShoots}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
};
