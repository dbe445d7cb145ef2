import { Canvas, Group, Rect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Easing,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';

const PIECE_COUNT = 64;
const FALL_DURATION_MS = 1_800;
const COLOR_TOKENS = ['foreground', 'warning', 'foreground', 'muted'] as const;

/** Where a piece comes to rest. */
type Piece = { x: number; y: number; size: number; rotation: number; color: string };

const FallingPiece = ({ piece, progress }: { piece: Piece; progress: SharedValue<number> }) => {
  const transform = useDerivedValue(() => {
    const remaining = 1 - progress.value;
    return [
      { translateX: piece.x + Math.sin(remaining * piece.rotation) * 24 },
      { translateY: piece.y - remaining * (piece.y * 1.6 + 20) },
      { rotate: piece.rotation * progress.value },
    ];
  });
  return (
    <Group transform={transform}>
      <Rect x={0} y={0} width={piece.size} height={piece.size * 0.7} color={piece.color} />
    </Group>
  );
};

/** Falls once and comes to rest in a band of `height` at the top. With Reduce Motion it starts at rest. */
export const Confetti = ({ height }: { height: number }) => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const [pieces] = useState(() =>
    Array.from({ length: PIECE_COUNT }, (_, index) => ({
      x: Math.random() * width,
      y: Math.random() ** 1.5 * (height - 16),
      size: 5 + Math.random() * 7,
      rotation: (Math.random() - 0.5) * 24,
      color: colors[COLOR_TOKENS[index % COLOR_TOKENS.length] ?? 'foreground'],
    })),
  );

  useEffect(
    () => progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );

  return (
    <View aria-hidden className="pointer-events-none -mx-4" style={{ height }}>
      <Canvas style={StyleSheet.absoluteFill}>
        {pieces.map((piece, index) => (
          <FallingPiece key={index} piece={piece} progress={progress} />
        ))}
      </Canvas>
    </View>
  );
};
