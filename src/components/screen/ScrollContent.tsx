import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

type Props = { className?: string; children: ReactNode };

/** The scrolling, padded body of a screen. */
export const ScrollContent = ({ className = '', children }: Props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="interactive"
    contentContainerClassName={`grow px-4 pb-6 ${className}`}
  >
    {children}
  </ScrollView>
);
