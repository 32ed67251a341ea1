import { SelectionProvider } from '@/forecast/components/SelectionProvider';
import { useSurroundings } from '@/forecast/hooks/useSurroundings';
import { useNow } from '@/format/useNow';
import { useMapSelection } from '@/map/hooks/useMapSelection';
import { useSpotTitle } from '@/places/hooks/useSpotTitle';
import { useRecordRecent } from '@/saved/hooks/useRecordRecent';
import type { SpotSubject } from '@/saved/subject';
import { Sheet } from '@/ui/Sheet';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';

import { useSpotForecast } from '../hooks/useSpotForecast';
import type { SpotParams } from '../spotParams';
import { SpotActions } from './SpotActions';
import { SpotContent } from './SpotContent';
import { SpotSubtitle } from './SpotSubtitle';

/** Loads a spot. The selected hour lives in the provider, so scrubbing runs none of these queries. */
export function SpotSheet({ point, name }: SpotParams) {
  const now = useNow();
  const title = useSpotTitle(point, name);
  const forecast = useSpotForecast(point, now);
  const surroundings = useSurroundings(point, forecast.isWater);

  const [cell] = forecast.steps;
  const openWaterLabel = useOpenWaterLabel(point, cell);
  const modelPoint = cell && openWaterLabel ? { lat: cell.lat, lon: cell.lon } : null;
  useMapSelection({ kind: 'spot', point, modelPoint }, point);

  const subject: SpotSubject | null =
    forecast.isWater && title !== null ? { kind: 'spot', ...point, name: title } : null;
  useRecordRecent(subject);

  return (
    <SelectionProvider steps={forecast.steps} now={now} timeZone={surroundings.timeZone}>
      <Sheet
        title={title}
        subtitle={<SpotSubtitle point={point} timeZone={surroundings.timeZone} />}
        actions={
          subject && <SpotActions subject={subject} isLoading={forecast.status === 'loading'} />
        }
      >
        <SpotContent
          forecast={forecast}
          surroundings={surroundings}
          openWaterLabel={openWaterLabel}
        />
      </Sheet>
    </SelectionProvider>
  );
}
