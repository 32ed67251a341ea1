import type { Buoy } from '@/api/types';

/** Most buoys report to 0.1 m, and consecutive samples of a steady sea differ by as much. */
const AGREEMENT_TOLERANCE_METERS = 0.15;

/** The observed height minus the model's. Both are for `lastObsTime`. */
export function getModelDifference({ latestObservation: { wvht }, modelHs }: Buoy): number | null {
  return wvht === null || modelHs === null ? null : wvht - modelHs;
}

export function classifyModelDifference(differenceMeters: number): 'agrees' | 'higher' | 'lower' {
  if (Math.abs(differenceMeters) < AGREEMENT_TOLERANCE_METERS) return 'agrees';
  return differenceMeters > 0 ? 'higher' : 'lower';
}
