import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { type FlagDraft, FlagSheet } from '../../components/flag-sheet/FlagSheet';
import { flagGear } from '../../features/gear/flagGear';
import { markGearOk } from '../../features/gear/gearStatus';
import type { GearItem } from '../../features/records/types';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';

export const GearStatusActions = ({ gear, isFlagged }: { gear: GearItem; isFlagged: boolean }) => {
  const { createId, getTime } = useServices();
  const commit = useCommit();
  // The id is fixed when the sheet opens, so that a double tap on its button creates one flag.
  const [newFlagId, setNewFlagId] = useState<string | null>(null);

  const saveFlag = (id: string, { kind, note }: FlagDraft) =>
    commit((records) =>
      flagGear(records, gear.id, { id, kind, note, at: new Date(getTime()).toISOString() }),
    );

  return (
    <>
      <ButtonRow>
        <Button
          label={isFlagged ? 'Add flag' : 'Flag missing or damaged'}
          icon={Flag}
          onPress={() => setNewFlagId(createId())}
        />
        {isFlagged && (
          <Button
            label="Mark OK"
            variant="primary"
            onPress={() => commit((records) => markGearOk(records, gear.id))}
          />
        )}
      </ButtonRow>
      {newFlagId !== null && (
        <FlagSheet
          itemName={gear.name}
          onSave={(draft) => saveFlag(newFlagId, draft)}
          onClose={() => setNewFlagId(null)}
        />
      )}
    </>
  );
};
