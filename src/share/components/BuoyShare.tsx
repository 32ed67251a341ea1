import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { useBuoys } from '@/buoys/hooks/useBuoys';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { LoadError } from '@/ui/LoadError';

import { frameBuoy } from '../cardFraming';
import { useCardMap } from '../hooks/useCardMap';
import { useContentBuilder } from '../hooks/useContentBuilder';
import { useDataSource } from '../hooks/useDataSource';
import { CardPreview } from './CardPreview';
import { CardSkeleton } from './CardSkeleton';
import { NothingToShare } from './NothingToShare';

function BuoyCard({ buoy, cachedDataMessage }: { buoy: Buoy; cachedDataMessage: string | null }) {
  const { buildBuoyContent } = useContentBuilder();
  const dataSource = useDataSource('buoy');
  const map = useCardMap(frameBuoy(buoy), null);
  return (
    <CardPreview
      content={buildBuoyContent(buoy)}
      dataSource={dataSource}
      map={map}
      cachedDataMessage={cachedDataMessage}
    />
  );
}

export function BuoyShare({ id }: { id: string }) {
  const { t } = useTranslation();
  const buoysQuery = useBuoys();
  const cachedDataMessage = useCachedDataMessage(buoysQuery);
  const buoy = buoysQuery.data?.find((candidate) => candidate.id === id);

  if (buoy) return <BuoyCard buoy={buoy} cachedDataMessage={cachedDataMessage} />;
  if (buoysQuery.isPending) return <CardSkeleton />;
  if (buoysQuery.isError) return <LoadError onRetry={() => void buoysQuery.refetch()} />;
  return <NothingToShare icon="buoy" message={t('share.nothing.buoy')} />;
}
