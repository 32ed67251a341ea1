import type { GridCell } from '@/api/types';

import { createChartLayout, type ChartLayout } from '../chartLayout';
import { getChartSteps } from '../forecastSteps';

/** A hook of its own, so that the React Compiler keeps the layout while the selection changes. */
export function useChartLayout(
  steps: readonly GridCell[],
  anchorTime: number,
  timeZone: string,
  width: number,
): ChartLayout {
  'use memo';
  return createChartLayout(getChartSteps(steps, anchorTime, timeZone), width);
}
