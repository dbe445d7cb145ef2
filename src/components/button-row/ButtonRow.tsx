import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-2">
    {Children.map(children, (child) => child && <View className="min-w-[40%] max-w-full grow">{child}</View>)}
  </View>
);
