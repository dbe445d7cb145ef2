import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { type Control, useController } from 'react-hook-form';
import { DateTimeField } from '../../components/date-time-field/DateTimeField';
import type { ShootDraft } from '../../features/shoots/shootDraft';

/** Moving the start moves the end with it, so that the shoot keeps its length. */
export const TimeFields = ({ control }: { control: Control<ShootDraft> }) => {
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });

  function moveStart(date: Date) {
    const shiftMs = differenceInMilliseconds(date, start.field.value);
    start.field.onChange(date.toISOString());
    end.field.onChange(addMilliseconds(end.field.value, shiftMs).toISOString());
  }

  return (
    <>
      <DateTimeField
        label="Start"
        value={new Date(start.field.value)}
        error={start.fieldState.error?.message}
        onChange={moveStart}
      />
      <DateTimeField
        label="End"
        value={new Date(end.field.value)}
        error={end.fieldState.error?.message}
        onChange={(date) => end.field.onChange(date.toISOString())}
      />
    </>
  );
};
