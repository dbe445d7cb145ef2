import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../src/services/device/DeviceDateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export const BrowserDateTimePicker = ({ mode, value, isDark, onChange }: DateTimePickerProps) => (
  <input
    autoFocus
    type={mode}
    aria-label={`Choose a ${mode}`}
    defaultValue={format(value, INPUT_FORMATS[mode])}
    style={{ height: 48, padding: 8, fontSize: 18, colorScheme: isDark ? 'dark' : 'light' }}
    onChange={({ target }) => {
      const parts = {
        date: format(value, INPUT_FORMATS.date),
        time: format(value, INPUT_FORMATS.time),
        [mode]: target.value,
      };
      const date = parse(`${parts.date} ${parts.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
      if (isValid(date)) onChange(date);
    }}
  />
);
