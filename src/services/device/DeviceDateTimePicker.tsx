import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  isDark: boolean;
  onChange(value: Date): void;
  onClose(): void;
};

/** Android shows a dialog that closes on a choice. iOS shows a spinner in place, which stays open. */
export const DeviceDateTimePicker = ({ mode, value, isDark, onChange, onClose }: DateTimePickerProps) => (
  <DateTimePicker
    mode={mode}
    value={value}
    display={Platform.OS === 'ios' ? 'spinner' : 'default'}
    themeVariant={isDark ? 'dark' : 'light'}
    onDismiss={onClose}
    onValueChange={(_event, date) => {
      if (Platform.OS === 'android') onClose();
      onChange(date);
    }}
  />
);
