import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { getCamera, mapStore } from '@/map/mapStore';
import { getGeography } from '@/places/geography';
import { useServices } from '@/platform/services';
import { LoadError } from '@/ui/LoadError';
import { StateMessage } from '@/ui/StateMessage';

import { frameMap } from '../cardFraming';
import { useCardMap } from '../hooks/useCardMap';
import { useContentBuilder } from '../hooks/useContentBuilder';
import { useDataSource } from '../hooks/useDataSource';
import { CardPreview } from './CardPreview';
import { CardSkeleton } from './CardSkeleton';

export function MapShare() {
  const { t } = useTranslation();
  const { coastline } = getGeography(useServices());
  const { buildMapContent } = useContentBuilder();
  const dataSource = useDataSource('model');
  const [framing] = useState(() => frameMap(getCamera()));
  const { gridQuery, retry, ...map } = useCardMap(framing, useSnapshot(mapStore).forecastTime);
  const cachedDataMessage = useCachedDataMessage(gridQuery);
  const { data: seaName = null, isPending: isSeaNamePending } = useQuery({
    queryKey: ['seaName', framing.camera],
    queryFn: () => coastline.findSeaName(framing.camera),
    staleTime: Infinity,
  });

  if (gridQuery.isLoadingError) return <LoadError onRetry={retry} />;
  // Without its image, this card would say nothing.
  if (map.hasFailed) {
    return (
      <StateMessage
        icon="map"
        title={t('share.mapFailed.title')}
        message={t('share.mapFailed.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!gridQuery.data || isSeaNamePending) return <CardSkeleton />;
  return (
    <CardPreview
      content={buildMapContent(seaName, gridQuery.data.validTime)}
      dataSource={dataSource}
      map={map}
      cachedDataMessage={cachedDataMessage}
    />
  );
}
