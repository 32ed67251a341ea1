import { skipToken, useQuery } from '@tanstack/react-query';

import { requestFromPage } from '@/map/pageConnection';
import { useServices } from '@/platform/services';
import { getGridQuery } from '@/waves/gridQuery';
import { getLayerQuery } from '@/waves/layerQuery';

import type { CardFraming } from '../cardFraming';
import { CARD_SIZE } from '../cardLayout';

/** Gives the map's labels the size, relative to the width, that they have on a phone. */
const SNAPSHOT_PIXEL_RATIO = 3;
const SNAPSHOT_OPTIONS = {
  colorScheme: 'dark',
  width: CARD_SIZE.widthPixels / SNAPSHOT_PIXEL_RATIO,
  height: CARD_SIZE.heightPixels / SNAPSHOT_PIXEL_RATIO,
  pixelRatio: SNAPSHOT_PIXEL_RATIO,
} as const;

export interface CardMap {
  /** A data URL; undefined while the map is being drawn and after a failure. */
  imageUri: string | undefined;
  hasFailed: boolean;
}

/** Draws a card's map with the waves at `validTime`, or the current ones when it is null. */
export function useCardMap(framing: CardFraming, validTime: string | null) {
  const services = useServices();
  const currentGridQuery = useQuery(getGridQuery(services, null));
  // The current step is cached under its own key, which keeps it available offline.
  const isCurrent = currentGridQuery.isPending || currentGridQuery.data?.validTime === validTime;
  const gridQuery = useQuery(getGridQuery(services, isCurrent ? null : validTime));
  const layerQuery = useQuery(getLayerQuery(services, gridQuery.data));

  const textures = layerQuery.data?.textures;
  const snapshotQuery = useQuery({
    queryKey: ['cardMap', textures?.id, framing],
    queryFn: textures
      ? () => requestFromPage('snapshot', { ...framing, ...SNAPSHOT_OPTIONS, textures })
      : skipToken,
    staleTime: Infinity,
    // An image is large, and rarely needed twice.
    gcTime: 0,
    retry: false,
  });

  const failedQuery = [gridQuery, layerQuery, snapshotQuery].find((query) => query.isLoadingError);
  return {
    imageUri: snapshotQuery.data,
    hasFailed: failedQuery !== undefined,
    gridQuery,
    retry: () => void failedQuery?.refetch(),
  };
}
