import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useNoScanlines } from '../scanlines/Scanlines';

type Props = { uri: string; label: string; fit?: ImageContentFit };

/** Fills its parent. It has no disk cache, because a copy there would outlast sign-out. */
export const PhotoImage = ({ uri, label, fit = 'contain' }: Props) => {
  useNoScanlines();
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      contentFit={fit}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
};
