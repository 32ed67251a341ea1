import { useTranslation } from 'react-i18next';

import { BuoyRow } from '@/buoys/components/BuoyRow';
import { useBuoys } from '@/buoys/hooks/useBuoys';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { useFormatter } from '@/format/useFormatter';
import { rankByDistance, type Coordinates } from '@/geo/coordinates';
import { getBuoyHref } from '@/map/sheetLinks';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';

import { openNearby } from '../openNearby';

export const ROW_COUNT = 5;

export function NearestBuoys({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const query = useBuoys();
  const cachedDataMessage = useCachedDataMessage(query);
  const nearestBuoys = rankByDistance(origin, query.data ?? []).slice(0, ROW_COUNT);

  return (
    <>
      <Section title={t('nearYou.buoys')}>
        {query.isPending && <SkeletonRows rowCount={ROW_COUNT} />}
        {query.isLoadingError && (
          <Card>
            <LoadError onRetry={() => void query.refetch()} />
          </Card>
        )}
        {query.data?.length === 0 && (
          <Card>
            <StateMessage icon="buoy" title={t('nearYou.noBuoys')} />
          </Card>
        )}
        {nearestBuoys.length > 0 && (
          <ListGroup>
            {nearestBuoys.map(({ item: buoy, distanceMeters }) => (
              <BuoyRow
                key={buoy.id}
                buoy={buoy}
                detail={formatDistance(distanceMeters)}
                onPress={() => openNearby(buoy, getBuoyHref(buoy.id))}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      {cachedDataMessage && <Notice icon="offline" text={cachedDataMessage} />}
    </>
  );
}
