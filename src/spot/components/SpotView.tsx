import { useTranslation } from 'react-i18next';

import { useForecastSelection } from '@/forecast/hooks/useForecastSelection';
import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getHoursAheadOfPhone } from '@/forecast/zonedTime';
import { useFormatter } from '@/format/useFormatter';
import type { SpotSubject } from '@/saved/subject';
import { Sheet } from '@/ui/Sheet';

import { SpotActions } from './SpotActions';
import { SpotContent, type SpotContentProps } from './SpotContent';

interface SpotViewProps extends Omit<SpotContentProps, 'selection'> {
  title: string | null;
  subject: SpotSubject | null;
  now: Date;
}

/** Shows a spot at the hour that the user selects. */
export function SpotView({
  title,
  subject,
  forecast,
  surroundings,
  openWaterLabel,
  now,
}: SpotViewProps) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { point, timeZone } = surroundings;
  const { formatDayAndHour } = useZonedFormatter(timeZone);
  const selection = useForecastSelection(forecast.steps, now, timeZone);
  const forecastTime = selection && !selection.isNow ? selection.time : null;

  function formatSubtitle(): string {
    if (forecastTime === null) return formatCoordinates(point);
    const time = formatDayAndHour(forecastTime);
    const isPhoneTime = getHoursAheadOfPhone(forecastTime, timeZone) === 0;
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
