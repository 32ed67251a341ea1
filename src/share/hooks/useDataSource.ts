import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';
import { getGridQuery } from '@/waves/gridQuery';

/** Names where a card's values come from. Simulated values are never credited to NOAA. */
export function useDataSource(kind: 'model' | 'buoy'): string {
  const { t } = useTranslation();
  const { data: grid } = useQuery(getGridQuery(useServices(), null));
  if (grid?.isSimulated) return grid.modelName;
  if (kind === 'buoy') return t('share.card.buoySource');
  return grid
    ? t('share.card.modelSource', { model: grid.modelName })
    : t('share.card.unknownSource');
}
