import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { BuoyRow } from '@/buoys/components/BuoyRow';
import { useBuoys } from '@/buoys/hooks/useBuoys';
import { MAX_BUOY_DISTANCE_METERS } from '@/buoys/nearbyBuoys';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { useFormatter } from '@/format/useFormatter';
import { rankByDistance, type Coordinates, type Ranked } from '@/geo/coordinates';
import { getBuoyHref } from '@/map/sheetLinks';
import { Card } from '@/ui/Card';
import { preventBreaks } from '@/ui/lineBreaks';
import { ListGroup } from '@/ui/ListGroup';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';

import { openNearby } from '../openNearby';

export const ROW_COUNT = 5;

function BuoyList({ buoys }: { buoys: Ranked<Buoy>[] }) {
  const { formatDistance } = useFormatter();
  return (
    <ListGroup>
      {buoys.map(({ item: buoy, distanceMeters }) => (
        <BuoyRow
          key={buoy.id}
          buoy={buoy}
          detail={formatDistance(distanceMeters)}
          onPress={() => openNearby(buoy, getBuoyHref(buoy.id))}
        />
      ))}
    </ListGroup>
  );
}

/** The 5 nearest buoys. Those too far away to describe the user's water have their own heading. */
export function NearestBuoys({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const query = useBuoys();
  const cachedDataMessage = useCachedDataMessage(query);
  const buoys = rankByDistance(origin, query.data ?? []).slice(0, ROW_COUNT);
  const nearbyBuoys = buoys.filter(
    ({ distanceMeters }) => distanceMeters <= MAX_BUOY_DISTANCE_METERS,
  );
  const distantBuoys = buoys.slice(nearbyBuoys.length);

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
        {nearbyBuoys.length > 0 && <BuoyList buoys={nearbyBuoys} />}
        {nearbyBuoys.length === 0 && buoys[0] && (
          <Notice
            icon="buoy"
            color="accent"
            text={t('nearYou.noBuoyNearby', {
              distance: preventBreaks(formatDistance(buoys[0].distanceMeters).text),
            })}
          />
        )}
      </Section>
      {distantBuoys.length > 0 && (
        <Section title={t('nearYou.distantBuoys')}>
          <BuoyList buoys={distantBuoys} />
        </Section>
      )}
      {cachedDataMessage && <Notice icon="offline" text={cachedDataMessage} />}
    </>
  );
}
