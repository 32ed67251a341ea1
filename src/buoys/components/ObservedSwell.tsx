import { useTranslation } from 'react-i18next';

import type { BuoyObservation } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { WaveTrainRow } from '@/waves/components/WaveTrainRow';

export function ObservedSwell({ observation }: { observation: BuoyObservation }) {
  const { t } = useTranslation();
  const { formatCompassPoint } = useFormatter();
  const { swh, swp, swd, wwh, wwp, wwd } = observation;

  return (
    <Section title={t('buoys.detail.observedSwell')}>
      {swh === null && wwh === null ? (
        <Card>
          <Text color="secondaryText">{t('buoys.detail.noSplit')}</Text>
        </Card>
      ) : (
        <ListGroup>
          <WaveTrainRow
            name={t('buoys.detail.swell')}
            color="groundswell"
            height={swh}
            period={swp}
            direction={swd}
            formatDirection={formatCompassPoint}
          />
          <WaveTrainRow
            name={t('buoys.detail.windWaves')}
            color="localWind"
            height={wwh}
            period={wwp}
            direction={wwd}
            formatDirection={formatCompassPoint}
          />
        </ListGroup>
      )}
    </Section>
  );
}
