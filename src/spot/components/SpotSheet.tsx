import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useForecastSelection } from '@/forecast/hooks/useForecastSelection';
import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getHoursAheadOfPhone } from '@/forecast/zonedTime';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { useMapSelection } from '@/map/hooks/useMapSelection';
import { getSpotHref } from '@/map/sheetLinks';
import { useSpotTitle } from '@/places/hooks/useSpotTitle';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';

import { useSpotForecast } from '../hooks/useSpotForecast';
import { useSurroundings } from '../hooks/useSurroundings';
import type { SpotParams } from '../spotParams';
import { SpotContent } from './SpotContent';

export function SpotSheet({ point, name }: SpotParams) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const now = useNow();
  const title = useSpotTitle(point, name);
  const forecast = useSpotForecast(point, now);
  const surroundings = useSurroundings(point, forecast.isWater);
  const selection = useForecastSelection(forecast.steps, now);
  const { formatDayAndHour } = useZonedFormatter(surroundings.timeZone);

  const [cell] = forecast.steps;
  const openWaterLabel = useOpenWaterLabel(point, cell);
  const modelPoint = cell && openWaterLabel ? { lat: cell.lat, lon: cell.lon } : null;
  useMapSelection({ kind: 'spot', point, modelPoint }, point);

  const forecastTime = selection && !selection.isNow ? selection.time : null;

  function formatSubtitle(): string {
    if (forecastTime === null) return formatCoordinates(point);
    const time = formatDayAndHour(forecastTime);
    const isPhoneTime = getHoursAheadOfPhone(forecastTime, surroundings.timeZone) === 0;
    return isPhoneTime ? time : t('forecast.localTime', { time });
  }

  function openShareSheet() {
    const time = forecastTime === null ? undefined : selection?.step.validTime;
    const params = { subject: 'spot', ...getSpotHref(point, name).params, time };
    router.push({ pathname: '/share/[subject]', params });
  }

  return (
    <Sheet
      title={title}
      subtitle={formatSubtitle()}
      subtitleColor={forecastTime === null ? 'secondaryText' : 'accent'}
      actions={
        <>
          {selection && (
            <IconButton icon="share" label={t('common.share')} onPress={openShareSheet} />
          )}
        </>
      }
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
