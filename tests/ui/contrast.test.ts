import { rgb } from 'd3-color';

import { getLuminance } from '@/ui/luminance';
import { palettes } from '@/ui/palette';
import { getTintColor } from '@/ui/theme';
import { getHeightColor, getHeightOutlineColor, getTextColorOnHeight } from '@/waves/heightScale';

const AA_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 1.8;
const TEXT_ROLES = ['text', 'secondaryText', 'accent', 'success', 'warning', 'error', 'report'];

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(foreground: string, background: string): string {
  const [top, bottom] = [rgb(foreground), rgb(background)];
  const [r, g, b] = ['r', 'g', 'b'].map(
    (key) => top[key] * top.opacity + bottom[key] * (1 - top.opacity),
  );
  return rgb(r, g, b).formatHex();
}

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  test.each(TEXT_ROLES)('%s is readable on every surface', (role) => {
    for (const surface of [palette.sheet, palette.card, palette.controlFill]) {
      expect(getContrast(palette[role], surface)).toBeGreaterThanOrEqual(AA_CONTRAST);
    }
  });

  test.each(TEXT_ROLES)('%s is readable on its own tint over a card', (role) => {
    const tint = blendColors(getTintColor(palette[role]), palette.card);
    expect(getContrast(palette[role], tint)).toBeGreaterThanOrEqual(AA_CONTRAST);
  });

  test('a chart label is readable on the cursor', () => {
    const cursor = blendColors(palette.chartCursor, palette.card);
    expect(getContrast(palette.secondaryText, cursor)).toBeGreaterThanOrEqual(AA_CONTRAST);
  });

  test('a height bar’s outline shows on a card at every height', () => {
    for (let meters = 0; meters <= 12; meters += 0.05) {
      const outline = getHeightOutlineColor(meters, palette.card);
      expect(getContrast(outline, palette.card)).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
    }
  });

  test('text on the accent colour is readable', () => {
    expect(getContrast(palette.textOnAccent, palette.accent)).toBeGreaterThanOrEqual(AA_CONTRAST);
  });
});

test('a height badge is readable at every height', () => {
  for (let meters = 0; meters <= 12; meters += 0.05) {
    expect(
      getContrast(getTextColorOnHeight(meters), getHeightColor(meters)),
    ).toBeGreaterThanOrEqual(AA_CONTRAST);
  }
});
