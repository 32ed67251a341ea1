import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/format/quantity';
import { convertToUnit } from '@/format/units';
import { useFormatter } from '@/format/useFormatter';
import { preventBreaks } from '@/ui/lineBreaks';
import type { SheetSubtitleProps } from '@/ui/SheetHeader';

import type { FixProgress } from './useReportFix';

/** Formats a short distance in whole meters or feet. */
export function useAccuracyFormatter(): (meters: number) => Phrase {
  const { t } = useTranslation();
  const unit = useFormatter().displayUnits.height;
  return (meters) => {
    const value = Math.round(convertToUnit(meters, unit));
    return {
      text: preventBreaks(`${value} ${t(`format.unitSymbols.${unit}`)}`),
      spoken: t(`format.unitNames.${unit}`, { value }),
    };
  };
}

/** The line under the form's title. */
export function useFixStatusLine(progress: FixProgress): SheetSubtitleProps {
  const { t } = useTranslation();
  const formatAccuracy = useAccuracyFormatter();

  function describeAccuracy(status: 'found' | 'improving', meters: number) {
    const { text, spoken } = formatAccuracy(meters);
    return {
      text: t(`reports.fix.${status}`, { accuracy: text }),
      label: t(`reports.fix.${status}`, { accuracy: spoken }),
    };
  }

  if (progress.status === 'found') {
    return { ...describeAccuracy('found', progress.accuracyMeters), color: 'success' };
  }
  if (progress.status !== 'searching') return { text: t('reports.fix.failed'), color: 'warning' };
  if (progress.accuracyMeters === null) return { text: t('reports.fix.searching') };
  return describeAccuracy('improving', progress.accuracyMeters);
}
