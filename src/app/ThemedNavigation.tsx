import { DarkTheme, NavigationContainer, type NavigationContainerProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RouteParams } from '../navigation/routes';
import { useTheme } from '../theme/theme';

export const Stack = createNativeStackNavigator<RouteParams>();

type Props = Pick<NavigationContainerProps, 'initialState' | 'onStateChange' | 'children'>;

/** A navigation container with one stack. `children` are its screens. */
export const ThemedNavigation = ({ children, ...containerProps }: Props) => {
  const { name, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: name === 'dark',
      colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
    }),
    [name, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} {...containerProps}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
