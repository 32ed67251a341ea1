import { ForecastCard } from '@/forecast/components/ForecastCard';
import { useSelection } from '@/forecast/components/SelectionProvider';
import type { Surroundings } from '@/forecast/hooks/useSurroundings';
import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { TideSection } from '@/tides/components/TideSection';
import { Notice } from '@/ui/Notice';
import { StateMessage } from '@/ui/StateMessage';

import type { SpotForecast } from '../hooks/useSpotForecast';
import { ConditionTiles } from './ConditionTiles';
import { DaylightSection } from './DaylightSection';
import { LandMessage } from './LandMessage';
import { MapValues } from './MapValues';
import { Observations } from './Observations';
import { SpotFooter } from './SpotFooter';
import { SpotSkeleton } from './SpotSkeleton';
import { SwellSection } from './SwellSection';
import { WaveCard } from './WaveCard';

interface SpotContentProps {
  forecast: SpotForecast;
  surroundings: Surroundings;
  openWaterLabel: Phrase | null;
}

export function SpotContent({ forecast, surroundings, openWaterLabel }: SpotContentProps) {
  const { t } = useFormatter();
  const now = useNow();
  const selection = useSelection();
  const { status, steps, cachedDataMessage } = forecast;
  const { point, timeZone, tides, shoreFacing } = surroundings;

  if (status === 'land') return <LandMessage point={point} />;
  if (status === 'loading' || surroundings.isLoading) return <SpotSkeleton />;

  const step = selection?.step;
  const time = selection?.time ?? now.getTime();
  return (
    <>
      {status === 'noCoverage' && (
        <StateMessage
          icon="waves"
          title={t('spot.noCoverage.title')}
          message={t('spot.noCoverage.message')}
        />
      )}
      {status === 'unavailable' && (
        <MapValues surroundings={surroundings} time={time} onRetry={forecast.retry} />
      )}
      {selection && step && (
        <>
          {cachedDataMessage !== null && <Notice icon="offline" text={cachedDataMessage} />}
          <WaveCard
            heightMeters={step.hs}
            spectrum={step}
            shoreFacing={shoreFacing}
            openWaterLabel={openWaterLabel}
          />
          <ConditionTiles
            wind={{ speed: step.windSpeed, direction: step.windDir, gust: step.windGust }}
            surroundings={surroundings}
            time={time}
          />
          {steps.length > 1 && (
            <ForecastCard steps={steps} selection={selection} surroundings={surroundings} />
          )}
          <SwellSection partitions={step.partitions} />
        </>
      )}
      <Observations point={point} />
      {tides && <TideSection tides={tides} time={time} timeZone={timeZone} />}
      <DaylightSection point={point} time={time} timeZone={timeZone} />
      <SpotFooter point={point} step={step} hasTides={tides !== null} />
    </>
  );
}
