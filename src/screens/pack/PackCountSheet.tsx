import { useState } from 'react';
import { Button } from '../../components/button/Button';
import type { ItemSheetProps } from '../../components/checklist/ItemSheetHost';
import { Sheet } from '../../components/sheet/Sheet';
import { Stepper } from '../../components/stepper/Stepper';
import { isPartlyPacked, packItem } from '../../features/packing/packingChanges';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';

export const PackCountSheet = ({ item, onClose }: ItemSheetProps) => {
  const commit = useCommit();
  const { haptics } = useServices();
  const [count, setCount] = useState(isPartlyPacked(item) ? item.packedCount : item.quantity);

  function saveCount() {
    // The sheet closes on a failure too, because it would cover the error toast.
    onClose();
    if (commit((records) => packItem(records, item.id, { count }))) haptics.play('tap');
  }

  return (
    <Sheet
      title={item.nameSnapshot}
      actions={<Button label={`Pack ${count} of ${item.quantity}`} variant="primary" onPress={saveCount} />}
      onClose={onClose}
    >
      <Stepper label="In the bag" value={count} min={1} max={item.quantity} onChange={setCount} />
    </Sheet>
  );
};
