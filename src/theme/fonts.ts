import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import VT323_400Regular from '../../assets/fonts/VT323-NoLigatures.ttf';

/** The keys are the family names in tailwind.config.js. */
export const FONT_ASSETS = { VT323_400Regular, IBMPlexMono_500Medium };
