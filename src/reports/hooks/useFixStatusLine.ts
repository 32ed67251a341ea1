import { useTranslation } from 'react-i18next';

import { convertToUnit } from '@/format/units';
import { useFormatter } from '@/format/useFormatter';
import type { Palette } from '@/ui/palette';

import type { FixProgress } from './useReportFix';

/** Formats a short distance in whole meters or feet. */
export function useAccuracyFormatter(): (meters: number) => string {
  const { t } = useTranslation();
  const unit = useFormatter().displayUnits.height;
  return (meters) =>
    `${Math.round(convertToUnit(meters, unit))}\u00A0${t(`format.unitSymbols.${unit}`)}`;
}

/** The line under the form's title. */
export function useFixStatusLine(progress: FixProgress): { text: string; color: keyof Palette } {
  const { t } = useTranslation();
  const formatAccuracy = useAccuracyFormatter();

  if (progress.status === 'found') {
    const accuracy = formatAccuracy(progress.accuracyMeters);
    return { text: t('reports.fix.found', { accuracy }), color: 'success' };
  }
  if (progress.status !== 'searching') return { text: t('reports.fix.failed'), color: 'warning' };
  const text =
    progress.accuracyMeters === null
      ? t('reports.fix.searching')
      : t('reports.fix.improving', { accuracy: formatAccuracy(progress.accuracyMeters) });
  return { text, color: 'secondaryText' };
}
