import { Text, type TextProps } from 'react-native';
import { scaleLineCount } from '../../theme/textScale';
import { TEXT_CLASSES, type Tone } from '../../theme/theme';

// Large type is already legible, so it scales less with the phone's text size.
const VARIANTS = {
  caption: { className: 'font-display text-caption', maxScale: 2 },
  body: { className: 'font-display text-body', maxScale: 2 },
  button: { className: 'font-display text-button uppercase', maxScale: 1.5 },
  heading: { className: 'font-display text-heading', maxScale: 1.6 },
  header: { className: 'font-display text-header uppercase', maxScale: 1.2 },
  title: { className: 'font-display text-title', maxScale: 1.4 },
  figure: { className: 'font-display text-figure', maxScale: 1 },
  hero: { className: 'font-display text-hero', maxScale: 1 },
  prose: { className: 'font-mono text-prose', maxScale: 2 },
  code: { className: 'font-mono text-code', maxScale: 2 },
  codeLarge: { className: 'font-mono text-code-large', maxScale: 1.2 },
};

export type TextVariant = keyof typeof VARIANTS;

type Props = TextProps & { variant?: TextVariant; tone?: Tone };

export const AppText = ({
  variant = 'body',
  tone = 'foreground',
  className = '',
  numberOfLines,
  maxFontSizeMultiplier = VARIANTS[variant].maxScale,
  ...textProps
}: Props) => (
  <Text
    className={`${VARIANTS[variant].className} ${TEXT_CLASSES[tone]} ${className}`}
    maxFontSizeMultiplier={maxFontSizeMultiplier}
    numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontSizeMultiplier ?? Infinity)}
    {...textProps}
  />
);
