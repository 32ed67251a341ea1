import type { WindRelation } from '@/places/windRelation';
import type { Palette } from '@/ui/palette';

export const WIND_RELATION_COLORS: Record<WindRelation, keyof Palette> = {
  offshore: 'success',
  onshore: 'warning',
  'cross-shore': 'secondaryText',
};
