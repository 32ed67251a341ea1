import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Surroundings } from '@/forecast/hooks/useSurroundings';
import { useFormatter } from '@/format/useFormatter';
import { useMapSample } from '@/map/hooks/useMapSample';
import { Button } from '@/ui/Button';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';

import { ConditionTiles } from './ConditionTiles';
import { SpotSkeleton } from './SpotSkeleton';
import { WaveCard } from './WaveCard';

interface MapValuesProps {
  surroundings: Surroundings;
  time: number;
  onRetry: () => void;
}

/** Without a forecast, shows the height and wind from the map's cached textures. */
export function MapValues({ surroundings, time, onRetry }: MapValuesProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const isOnline = useIsOnline();
  const { sample, isLoading } = useMapSample(surroundings.point);
  const openWaterLabel = useOpenWaterLabel(surroundings.point, sample?.point);

  if (isLoading) return <SpotSkeleton />;
  if (!sample) return <LoadError onRetry={onRetry} />;

  return (
    <>
      <Notice
        icon="offline"
        text={t(`spot.mapValues.${isOnline ? 'server' : 'offline'}`, {
          time: formatTimestamp(new Date(sample.validTime), new Date(time)),
        })}
      />
      <WaveCard
        heightMeters={sample.hs}
        spectrum={null}
        shoreFacing={surroundings.shoreFacing}
        openWaterLabel={openWaterLabel}
      />
      <ConditionTiles wind={sample.wind} surroundings={surroundings} time={time} />
      {isOnline && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}
