import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/AppText';

type Props = { title: string; count?: string | number; action?: ReactNode };

export const SectionTitle = ({ title, count, action }: Props) => (
  <View className="min-h-12 flex-row items-end justify-between border-b-2 border-divider">
    <AppText role="heading" tone="muted" className="shrink pb-1 uppercase">
      {title}
    </AppText>
    {count !== undefined && (
      <AppText tone="muted" className="pb-1">
        {count}
      </AppText>
    )}
    {action}
  </View>
);
