import { useFocusEffect } from '@react-navigation/native';
import { Canvas, Fill, LinearGradient, vec } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { usePreference } from '../../hooks/useServices';
import { useTheme } from '../../theme/theme';

const LINE_PERIOD = 3;
const COLORS = ['transparent', 'transparent', 'rgba(0, 0, 0, 0.14)', 'rgba(0, 0, 0, 0.14)'];
const POSITIONS = [0, 2 / 3, 2 / 3, 1];

const useVisiblePhotoCount = create(() => 0);

/** Turns the scanlines off while the calling component's screen has focus, so that a photo shows clean. */
export function useNoScanlines(): void {
  useFocusEffect(
    useCallback(() => {
      useVisiblePhotoCount.setState((count) => count + 1, true);
      return () => useVisiblePhotoCount.setState((count) => count - 1, true);
    }, []),
  );
}

/** The screen effect: static lines over the whole app, in the dark theme only. */
export const Scanlines = () => {
  const isOn = usePreference((preferences) => preferences.isScreenEffectOn);
  const isDark = useTheme().name === 'dark';
  const isPhotoVisible = useVisiblePhotoCount((count) => count > 0);
  if (!isOn || !isDark || isPhotoVisible) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Canvas style={StyleSheet.absoluteFill}>
        <Fill>
          <LinearGradient
            start={vec(0, 0)}
            end={vec(0, LINE_PERIOD)}
            colors={COLORS}
            positions={POSITIONS}
            mode="repeat"
          />
        </Fill>
      </Canvas>
    </View>
  );
};
