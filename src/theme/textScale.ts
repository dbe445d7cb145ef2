import { PixelRatio } from 'react-native';

const LARGE_TEXT_SCALE = 1.35;

/** Whether the phone's text size is so large that side-by-side text must stack. */
export const isTextLarge = (): boolean => PixelRatio.getFontScale() > LARGE_TEXT_SCALE;

/** Raises a line limit with the phone's text size, so that about as many characters show. */
export const scaleLineCount = (lineCount: number, maxScale: number): number =>
  Math.round(lineCount * Math.max(Math.min(PixelRatio.getFontScale(), maxScale), 1));
