import type { WindRelation } from '@/places/windRelation';
import type { Palette } from '@/ui/palette';

export const WIND_RELATION_COLORS: Record<WindRelation, keyof Palette> = {
  offshore: 'success',
  onshore: 'warning',
  'cross-shore': 'secondaryText',
};

/** The start of Beaufort force 6, in m/s. */
const STRONG_WIND_SPEED = 10.8;

/** A strong offshore wind carries paddlers out to sea, so it must not look favourable. */
export function getWindColor(relation: WindRelation | null, speed: number): keyof Palette {
  if (relation === 'offshore' && speed >= STRONG_WIND_SPEED) return 'error';
  return relation ? WIND_RELATION_COLORS[relation] : 'secondaryText';
}
