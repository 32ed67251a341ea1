import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { HeightBadge, HeightBadgeSkeleton } from '@/waves/components/HeightBadge';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';

import { useForecastSummary } from '../hooks/useForecastSummary';
import type { SpotSubject } from '../subject';
import { ConditionsRow, type SubjectRowProps } from './ConditionsRow';

export function SpotSubjectRow(props: SubjectRowProps<SpotSubject>) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatHeight, formatPeriod, formatWindSpeed } = useFormatter();
  const forecast = useForecastSummary(props.subject);
  const openWaterLabel = useOpenWaterLabel(props.subject, forecast.summary?.currentStep);

  if (forecast.status !== 'ready') {
    const text = t(`saved.forecast.${forecast.status}`);
    const isLoading = forecast.status === 'loading';
    const badge = isLoading ? <HeightBadgeSkeleton /> : <HeightBadge meters={null} />;
    return (
      <ConditionsRow
        {...props}
        detail={{ text, spoken: text }}
        badge={badge}
        isLoading={isLoading}
      />
    );
  }

  const { hs, tp, windSpeed, windDir } = forecast.summary.currentStep;
  const describeConditions = (form: 'text' | 'spoken') =>
    t(`saved.conditions.${form}`, {
      height: formatHeight(hs)[form],
      period: formatPeriod(tp)[form],
      windSpeed: formatWindSpeed(windSpeed)[form],
      windDirection: formatCompassPoint(windDir)[form],
    });
  const conditions = { text: describeConditions('text'), spoken: describeConditions('spoken') };

  return (
    <ConditionsRow
      {...props}
      detail={conditions}
      openWaterLabel={openWaterLabel}
      badge={<HeightBadge meters={hs} />}
      summary={forecast.summary}
    />
  );
}
