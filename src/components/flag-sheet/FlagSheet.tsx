import { type ReactNode, useState } from 'react';
import type { FlagEvent } from '../../features/records/types';
import { flagNoteSchema } from '../../validation/fields';
import { Button } from '../button/Button';
import { OptionGroup } from '../option-group/OptionGroup';
import { Sheet } from '../sheet/Sheet';
import { Stepper } from '../stepper/Stepper';
import { TextField } from '../text-field/TextField';

const KIND_OPTIONS = [
  { value: 'missing', label: 'Missing' },
  { value: 'damaged', label: 'Damaged' },
] as const;

export type FlagDraft = Pick<FlagEvent, 'kind' | 'note' | 'count'>;

type Props = {
  itemName: string;
  /** The number of units that can be flagged. Above one, the sheet asks how many. */
  totalCount?: number;
  initialDraft?: FlagDraft;
  /** A button under the one that saves. */
  secondaryAction?: ReactNode;
  /** Returns whether the flag was saved. If it was not, the sheet stays open. */
  onSave(draft: FlagDraft): boolean;
  onClose(): void;
};

export const FlagSheet = ({
  itemName,
  totalCount = 1,
  initialDraft = { kind: 'missing', note: null, count: 1 },
  secondaryAction,
  onSave,
  onClose,
}: Props) => {
  const [kind, setKind] = useState(initialDraft.kind);
  const [count, setCount] = useState(initialDraft.count);
  const [noteText, setNoteText] = useState(initialDraft.note ?? '');
  const [error, setError] = useState<string>();

  function saveDraft() {
    const note = flagNoteSchema.safeParse(noteText);
    if (!note.success) setError(note.error.issues[0]?.message);
    else if (onSave({ kind, count, note: note.data })) onClose();
    else setError("Couldn't save. Your note is still here.");
  }

  return (
    <Sheet
      title={itemName}
      isDirty={noteText !== (initialDraft.note ?? '')}
      actions={
        <>
          <Button label={`Flag as ${kind}`} variant="primary" onPress={saveDraft} />
          {secondaryAction}
        </>
      }
      onClose={onClose}
    >
      <OptionGroup
        label="What happened"
        options={KIND_OPTIONS}
        value={kind}
        optionClassName="basis-0"
        onChange={setKind}
      />
      {totalCount > 1 && (
        <Stepper
          label={`How many of ${totalCount}`}
          value={count}
          min={1}
          max={totalCount}
          onChange={setCount}
        />
      )}
      <TextField
        multiline
        label="Note (optional)"
        value={noteText}
        error={error}
        onChangeText={(text) => {
          setNoteText(text);
          setError(undefined);
        }}
      />
    </Sheet>
  );
};
