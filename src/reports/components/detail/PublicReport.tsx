import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/Notice';

import { hideReport } from '../../hiddenReportsStore';
import { AreaFootnote } from './AreaFootnote';
import { DescriptorCard } from './DescriptorCard';
import { WeatherSection } from './WeatherSection';

interface PublicReportProps {
  report: Report;
  cachedDataMessage: string | null;
}

/** Someone else's report. */
export function PublicReport({ report, cachedDataMessage }: PublicReportProps) {
  const { t } = useTranslation();
  return (
    <>
      {cachedDataMessage && <Notice icon="offline" text={cachedDataMessage} />}
      <DescriptorCard content={report} />
      <WeatherSection weather={report.weather} />
      <Button
        variant="secondary"
        icon="hide"
        label={t('reports.detail.hide')}
        onPress={() => {
          playSelectionHaptic();
          hideReport(report);
        }}
      />
      <AreaFootnote expiresAt={report.expiresAt} />
    </>
  );
}
