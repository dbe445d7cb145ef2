import { Button } from '../../components/button/Button';
import type { ItemSheetProps } from '../../components/checklist/ItemSheetHost';
import { type FlagDraft, FlagSheet } from '../../components/flag-sheet/FlagSheet';
import { flagAtWrap, markReturned } from '../../features/wrap/wrapChanges';
import { getWrapFlag } from '../../features/wrap/wrapProgress';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';

export const WrapFlagSheet = ({ item, onClose }: ItemSheetProps) => {
  const commit = useCommit();
  const { getTime } = useServices();
  const flag = getWrapFlag(item);

  const saveFlag = (draft: FlagDraft) =>
    commit((records) => flagAtWrap(records, item.id, { ...draft, at: new Date(getTime()).toISOString() }));

  function removeFlag() {
    onClose();
    commit((records) => markReturned(records, item.id));
  }

  return (
    <FlagSheet
      itemName={item.nameSnapshot}
      totalCount={item.packedCount}
      initialDraft={flag && { ...flag, note: item.wrapNote }}
      secondaryAction={flag && <Button label="Mark returned instead" onPress={removeFlag} />}
      onSave={saveFlag}
      onClose={onClose}
    />
  );
};
