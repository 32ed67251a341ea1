import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/geo/coordinates';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';

import { useNearestWaters } from '../hooks/useNearestWaters';
import { ROW_COUNT } from './NearestBuoys';
import { WaterList } from './WaterList';

export function NearestWaters({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation();
  const { search, retry } = useNearestWaters(origin);
  if (search.status === 'found') return <WaterList waters={search.waters} />;

  return (
    <Section title={t('nearYou.waters')}>
      {search.status === 'searching' ? (
        <SkeletonRows rowCount={ROW_COUNT} />
      ) : (
        <Card>
          <StateMessage
            icon="warning"
            title={t('nearYou.watersError')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </Card>
      )}
    </Section>
  );
}
