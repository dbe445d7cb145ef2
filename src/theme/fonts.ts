import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { VT323_400Regular } from '@expo-google-fonts/vt323/400Regular';
import type { TextStyle } from 'react-native';

/** The keys are the family names in tailwind.config.js. */
export const FONT_ASSETS = { VT323_400Regular, IBMPlexMono_500Medium };

/** VT323 would draw "fl" and "fi" in one cell. */
export const NO_LIGATURES: TextStyle = { fontVariant: ['no-common-ligatures'] };
