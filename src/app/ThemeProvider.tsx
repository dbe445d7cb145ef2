import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreference } from '../hooks/useServices';
import { ThemeContext, THEMES } from '../theme/theme';

export const ThemeProvider = ({ children }: { children: ReactNode }) => {
  const appearance = usePreference((preferences) => preferences.appearance);
  const systemThemeName = useColorScheme() === 'light' ? 'daylight' : 'dark';
  const theme = THEMES[appearance === 'system' ? systemThemeName : appearance];
  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={theme.variables}>
        <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
        {children}
      </View>
    </ThemeContext>
  );
};
