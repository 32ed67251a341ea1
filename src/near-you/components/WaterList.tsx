import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import type { Ranked } from '@/geo/coordinates';
import type { Water } from '@/places/nearestWaters';
import { useServices } from '@/platform/services';
import { preventBreaks } from '@/ui/lineBreaks';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { getCellQuery } from '@/waves/pointQueries';

import { CachedHeightsNotice } from './CachedHeightsNotice';
import { WaterRow } from './WaterRow';

const FAR_DISTANCE_METERS = 100_000;

export function WaterList({ waters }: { waters: Ranked<Water>[] }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const services = useServices();
  const cellQueries = useQueries({
    queries: waters.map(({ item }) => getCellQuery(services, item)),
  });
  const nearestMeters = waters[0]?.distanceMeters ?? 0;

  return (
    <>
      {nearestMeters > FAR_DISTANCE_METERS && (
        <Notice
          icon="land"
          color="accent"
          text={t('nearYou.farFromCoast', {
            distance: preventBreaks(formatDistance(nearestMeters).text),
          })}
        />
      )}
      {cellQueries.some(({ isError }) => isError) && <CachedHeightsNotice />}
      <Section title={t('nearYou.waters')}>
        <ListGroup>
          {waters.map(({ item, distanceMeters }) => (
            <WaterRow
              key={`${item.lat},${item.lon}`}
              water={item}
              distanceMeters={distanceMeters}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
