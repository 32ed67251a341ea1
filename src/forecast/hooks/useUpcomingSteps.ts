import { useMemo } from 'react';

import type { GridCell } from '@/api/types';

import { getUpcomingSteps } from '../forecastSteps';

/** Returns the same array until the current step changes, so a new minute does not redraw the chart. */
export function useUpcomingSteps(
  steps: readonly GridCell[] | null | undefined,
  now: Date,
): GridCell[] {
  const upcomingCount = steps ? getUpcomingSteps(steps, now).length : 0;
  return useMemo(() => steps?.slice(steps.length - upcomingCount) ?? [], [steps, upcomingCount]);
}
