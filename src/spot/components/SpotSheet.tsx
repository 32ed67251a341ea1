import { useTranslation } from 'react-i18next';

import { useForecastSelection } from '@/forecast/hooks/useForecastSelection';
import { useSurroundings } from '@/forecast/hooks/useSurroundings';
import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getHoursAheadOfPhone } from '@/forecast/zonedTime';
import { useFormatter } from '@/format/useFormatter';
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

export function SpotSheet({ point, name }: SpotParams) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const now = useNow();
  const title = useSpotTitle(point, name);
  const forecast = useSpotForecast(point, now);
  const surroundings = useSurroundings(point, forecast.isWater);
  const selection = useForecastSelection(forecast.steps, now, surroundings.timeZone);
  const { formatDayAndHour } = useZonedFormatter(surroundings.timeZone);

  const [cell] = forecast.steps;
  const openWaterLabel = useOpenWaterLabel(point, cell);
  const modelPoint = cell && openWaterLabel ? { lat: cell.lat, lon: cell.lon } : null;
  useMapSelection({ kind: 'spot', point, modelPoint }, point);

  const subject: SpotSubject | null =
    forecast.isWater && title !== null ? { kind: 'spot', ...point, name: title } : null;
  useRecordRecent(subject);

  const forecastTime = selection && !selection.isNow ? selection.time : null;

  function formatSubtitle(): string {
    if (forecastTime === null) return formatCoordinates(point);
    const time = formatDayAndHour(forecastTime);
    const isPhoneTime = getHoursAheadOfPhone(forecastTime, surroundings.timeZone) === 0;
    return isPhoneTime ? time : t('forecast.localTime', { time });
  }

  return (
    <Sheet
      title={title}
      subtitle={formatSubtitle()}
      subtitleColor={forecastTime === null ? 'secondaryText' : 'accent'}
      actions={subject && <SpotActions subject={subject} selection={selection} />}
    >
      <SpotContent
        forecast={forecast}
        selection={selection}
        surroundings={surroundings}
        openWaterLabel={openWaterLabel}
      />
    </Sheet>
  );
}
