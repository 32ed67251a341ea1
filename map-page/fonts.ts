/** San Francisco on iOS and Roboto on Android. */
export const FONT_FAMILIES = ['-apple-system', 'Roboto', 'Inter', 'sans-serif'];

/** MapLibre reads the weight and the style from the name of the first family. */
export const getLabelFont = (variant: 'Medium' | 'SemiBold' | 'Medium Italic'): string[] => [
  `System ${variant}`,
  ...FONT_FAMILIES,
];
