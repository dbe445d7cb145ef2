import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { DateTimePickerProps } from '../../services/device/DeviceDateTimePicker';
import { isTextLarge } from '../../theme/textScale';
import { useTheme } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { FieldError } from '../field-error/FieldError';

type Mode = DateTimePickerProps['mode'];

type Props = { label: string; value: Date; modes?: Mode[]; error?: string; onChange(value: Date): void };

export const DateTimeField = ({ label, value, modes = ['date', 'time'], error, onChange }: Props) => {
  const { DateTimePicker, dates } = useServices();
  const isDark = useTheme().name === 'dark';
  const [openMode, setOpenMode] = useState<Mode | null>(null);
  const texts = { date: dates.formatDate(value), time: dates.formatTime(value) };
  const getBorderClass = (mode: Mode) => {
    if (error) return 'border-danger';
    return mode === openMode ? 'border-foreground' : 'border-outline';
  };

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="caption" tone="muted">
        {label}
      </AppText>
      <View className={`gap-2 ${isTextLarge() ? '' : 'flex-row'}`}>
        {modes.map((mode) => (
          <Pressable
            key={mode}
            role="button"
            aria-label={`${label} ${mode}, ${texts[mode]}`}
            aria-expanded={mode === openMode}
            className={`min-h-[52px] justify-center border-2 bg-surface px-3 active:opacity-60 ${isTextLarge() ? '' : 'flex-1'} ${getBorderClass(mode)}`}
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(mode === openMode ? null : mode);
            }}
          >
            <AppText>{texts[mode]}</AppText>
          </Pressable>
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
      <FieldError message={error} />
    </View>
  );
};
