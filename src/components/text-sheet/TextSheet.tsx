import { useState } from 'react';
import type { z } from 'zod';
import { Button } from '../button/Button';
import { Sheet } from '../sheet/Sheet';
import { TextField, type TextFieldProps } from '../text-field/TextField';

type Props<Value> = {
  title: string;
  field: TextFieldProps;
  initialText: string;
  schema: z.ZodType<Value, string | null>;
  saveLabel?: string;
  /** Returns whether the value was saved. If it was not, the sheet stays open with the text. */
  onSave(value: Value): boolean;
  onClose(): void;
};

/** A sheet that edits one text value. */
export const TextSheet = <Value,>({
  title,
  field,
  initialText,
  schema,
  saveLabel = 'Save',
  onSave,
  onClose,
}: Props<Value>) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  const saveText = () => {
    const result = schema.safeParse(text);
    if (!result.success) setError(result.error.issues[0]?.message);
    else if (onSave(result.data)) onClose();
    else setError("Couldn't save. Your text is still here.");
  };

  return (
    <Sheet
      title={title}
      isDirty={text !== initialText}
      actions={<Button label={saveLabel} variant="primary" onPress={saveText} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        {...field}
      />
    </Sheet>
  );
};
