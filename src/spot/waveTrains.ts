import type { SwellPartition } from '@/api/types';
import type { Palette } from '@/ui/palette';

const GROUNDSWELL_MIN_PERIOD_SECONDS = 12;

/** Classifies the period as displayed, so that a train shown as "12 s" is never a wind sea. */
export function getTrainClass({ period }: SwellPartition): 'groundswell' | 'windSea' {
  return Math.round(period) >= GROUNDSWELL_MIN_PERIOD_SECONDS ? 'groundswell' : 'windSea';
}

export function getTrainColor(partition: SwellPartition): keyof Palette {
  return partition.kind === 'windsea' ? 'localWind' : getTrainClass(partition);
}
