import type { SwellPartition } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { WaveTrainRow } from '@/waves/components/WaveTrainRow';

import { getTrainClass, getTrainColor } from '../waveTrains';

/** `partitions` arrives from the server with the longest period first. */
export function SwellSection({ partitions }: { partitions: SwellPartition[] }) {
  const { t, formatDirection } = useFormatter();

  return (
    <Section title={t('spot.swell.title')}>
      <ListGroup>
        {partitions.length === 0 && (
          <ListRow leading={<IconBadge icon="waves" />} title={t('spot.swell.none')} />
        )}
        {partitions.map((partition, index) => (
          <WaveTrainRow
            key={index}
            height={partition.height}
            period={partition.period}
            direction={partition.direction}
            formatDirection={formatDirection}
            name={t(`spot.swell.${getTrainClass(partition)}`)}
            caption={partition.kind === 'windsea' ? t('spot.swell.localWind') : undefined}
            color={getTrainColor(partition)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
