import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export type ThemeName = keyof typeof palettes;
export type Palette = (typeof palettes)[ThemeName];

/** The colors that text and icons can have. `background` is for text on a filled shape. */
export type Tone = Extract<keyof Palette, 'foreground' | 'muted' | 'warning' | 'danger' | 'background'>;

const createTheme = (name: ThemeName) => ({
  name,
  colors: palettes[name],
  /** The style that gives the Tailwind color classes their values. */
  variables: vars(
    Object.fromEntries(Object.entries(palettes[name]).map(([token, color]) => [`--color-${token}`, color])),
  ),
});

export const THEMES = { dark: createTheme('dark'), daylight: createTheme('daylight') };

export const ThemeContext = createContext(THEMES.dark);

export const useTheme = () => useContext(ThemeContext);

// Tailwind finds classes by scanning the source, so each class name is written out.
export const TEXT_CLASSES: Record<Tone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  warning: 'text-warning',
  danger: 'text-danger',
  background: 'text-background',
};

export const BORDER_CLASSES: Record<Tone, string> = {
  foreground: 'border-foreground',
  muted: 'border-outline',
  warning: 'border-warning',
  danger: 'border-danger',
  background: 'border-background',
};

export const FILL_CLASSES: Record<Tone, string> = {
  foreground: 'bg-foreground',
  muted: 'bg-muted',
  warning: 'bg-warning',
  danger: 'bg-danger',
  background: 'bg-background',
};
