import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  isDark: boolean;
  onChange(value: Date): void;
  onClose(): void;
};

/** The library's component opens the dialog again on each render, which resets the user's selection. */
const AndroidPickerDialog = ({ mode, value, onChange, onClose }: DateTimePickerProps) => {
  const getValue = useEffectEvent(() => value);
  const handleClose = useEffectEvent((date?: Date) => {
    onClose();
    if (date) onChange(date);
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};

/** Android shows a dialog that closes on a choice. iOS shows a spinner in place, which stays open. */
export const DeviceDateTimePicker = (props: DateTimePickerProps) =>
  Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      display="spinner"
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
