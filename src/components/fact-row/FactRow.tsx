import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../../theme/textScale';
import { AppText, type TextVariant } from '../app-text/AppText';

type Props = { label: string; value?: string; variant?: TextVariant; children?: ReactNode };

/** A label with its value, as text or as `children`. Large text wraps the value below the label. */
export const FactRow = ({ label, value, variant, children }: Props) => (
  <View
    className={`min-h-12 flex-row items-center gap-x-4 border-b border-divider py-2 ${isTextLarge() ? 'flex-wrap' : ''}`}
  >
    <AppText tone="muted" className={isTextLarge() ? '' : 'max-w-[50%]'}>
      {label}
    </AppText>
    <View className={`items-end ${isTextLarge() ? 'max-w-full grow' : 'flex-1'}`}>
      {children ?? (
        <AppText selectable variant={variant} className="max-w-full text-right">
          {value}
        </AppText>
      )}
    </View>
  </View>
);
