import { type Control, useController, useWatch } from 'react-hook-form';
import { GearLinesEditor } from '../../components/gear-lines/GearLinesEditor';
import { addKit, removeKit, type ShootDraft } from '../../features/shoots/shootDraft';
import { listShootItems } from '../../features/shoots/shootState';
import { listWrappedItems } from '../../features/wrap/wrapProgress';
import { useAccount } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { KitChoices } from './KitChoices';

const collectGearIds = (items: readonly { gearId: string }[]) => new Set(items.map((item) => item.gearId));

export const ShootGearFields = ({ control, shootId }: { control: Control<ShootDraft>; shootId: string }) => {
  const { store } = useAccount();
  const savedItems = useRecords((records) => listShootItems(records, shootId));
  const clientName = useWatch({ control, name: 'clientName' });
  const { field: kitIds, fieldState } = useController({ control, name: 'kitIds' });
  const { field: lines } = useController({ control, name: 'lines' });

  function toggleKit(kitId: string) {
    const selection = { kitIds: kitIds.value, lines: lines.value };
    const changed = selection.kitIds.includes(kitId)
      ? removeKit(store.records, selection, kitId, collectGearIds(listWrappedItems(savedItems)))
      : addKit(store.records, selection, kitId, collectGearIds(savedItems));
    kitIds.onChange(changed.kitIds);
    lines.onChange(changed.lines);
  }

  return (
    <>
      <KitChoices
        kitIds={kitIds.value}
        clientName={clientName}
        error={fieldState.error?.message}
        onToggle={toggleKit}
      />
      <GearLinesEditor
        screenName="ShootEditor"
        lines={lines.value}
        savedItems={savedItems}
        emptyMessage="Choose a kit, or add gear for this shoot alone."
        onChange={lines.onChange}
      />
    </>
  );
};
