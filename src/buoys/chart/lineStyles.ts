import type { Palette } from '@/ui/palette';

import type { ChartSeries } from './series';

interface LineStyle {
  color: keyof Palette;
  width: number;
  dashes?: number[];
}

/** Shared by the drawing and its legend. */
export const LINE_STYLES: Record<keyof ChartSeries, LineStyle> = {
  observed: { color: 'accent', width: 1.5 },
  gust: { color: 'warning', width: 0.75 },
  model: { color: 'secondaryText', width: 1.5, dashes: [3, 4] },
};
