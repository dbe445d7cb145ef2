import { type Control, useController } from 'react-hook-form';
import { LockboxRow } from '../../components/lockbox-row/LockboxRow';
import { TextField } from '../../components/text-field/TextField';
import type { ShootDraft } from '../../features/shoots/shootDraft';
import { useLockboxGuard } from '../../hooks/useLockboxGuard';

type Props = { control: Control<ShootDraft>; hasStoredCode: boolean };

/** A stored code needs the unlock check before it can be seen or changed. */
export const LockboxField = ({ control, hasStoredCode }: Props) => {
  const { isRevealed, restartTimer, toggle } = useLockboxGuard();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'lockboxCode' });

  if (hasStoredCode && value && !isRevealed && !error)
    return <LockboxRow code={value} isRevealed={false} onPress={toggle} />;
  return (
    <TextField
      isCode
      ref={ref}
      label="Lockbox code (optional)"
      hint="Hidden until you unlock your phone"
      value={value ?? ''}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      onChangeText={(text) => {
        if (hasStoredCode) restartTimer();
        onChange(text);
      }}
    />
  );
};
