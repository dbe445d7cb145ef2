import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../components/button/Button';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { listShootItems } from '../../features/shoots/shootState';
import { formatCount } from '../../features/text/text';
import { markRestReturned } from '../../features/wrap/wrapChanges';
import { listBulkReturnableItems, listPendingItems } from '../../features/wrap/wrapProgress';
import { useAccount } from '../../hooks/useAccount';
import { useCommit } from '../../hooks/useCommit';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

/** With fewer items, the button and its confirmation save no taps. */
const MIN_ITEM_COUNT = 2;

export const MarkRestButton = ({ shootId }: { shootId: string }) => {
  const { store } = useAccount();
  const commit = useCommit();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const isOffered = useRecords(
    (records) => listBulkReturnableItems(listShootItems(records, shootId)).length >= MIN_ITEM_COUNT,
  );

  async function markRest() {
    const items = listShootItems(store.records, shootId);
    const itemCount = listBulkReturnableItems(items).length;
    const highValueCount = listPendingItems(items).length - itemCount;
    const highValueText =
      highValueCount > 0
        ? ` ${formatCount(highValueCount, 'high-value item stays', 'high-value items stay')} for you to check.`
        : '';
    const isConfirmed = await confirm({
      title: `Mark ${formatCount(itemCount, 'item')} returned?`,
      message: `Do this only if you have seen them in the bag.${highValueText}`,
      confirmLabel: 'Mark returned',
      variant: 'primary',
    });
    if (isConfirmed && commit((records) => markRestReturned(records, shootId))) haptics.play('tap');
  }

  return (
    isOffered && (
      <Button label="Mark the rest returned" icon={ListChecks} className="mt-5" onPress={markRest} />
    )
  );
};
