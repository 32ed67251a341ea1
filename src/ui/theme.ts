import { createContext, use } from 'react';

import { palettes, type ColorScheme, type Palette } from './palette';

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 10;
export const CARD_RADIUS = 16;
export const CHIP_RADIUS = 12;
export const ROUND_RADIUS = 999;
export const TOUCH_TARGET_SIZE = 44;

const LARGE_FONT_SCALE = 1.35;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The system's text size, as a multiple of the default. */
export const FontScaleContext = createContext(1);

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}

/** True when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return use(FontScaleContext) >= LARGE_FONT_SCALE;
}

/** Returns a hook that gives the styles for the current colour scheme. */
export function createThemedStyles<Styles>(createStyles: (palette: Palette) => Styles) {
  const stylesByScheme = { light: createStyles(palettes.light), dark: createStyles(palettes.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

/** Returns a `#RRGGBB` colour as a faint background for content in that colour. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}1F`;
}
