import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { hiddenReportsStore, unhideAllReports } from '@/reports/hiddenReportsStore';
import { useServerNow } from '@/reports/hooks/useServerNow';
import { hasExpired } from '@/reports/knownReportsStore';
import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';

/** Renders nothing while no live report is hidden. */
export function HiddenReportsSetting() {
  const { t } = useTranslation();
  const serverTime = useServerNow().getTime();
  const { reports } = useSnapshot(hiddenReportsStore.state);
  const count = reports.filter((report) => !hasExpired(report, serverTime)).length;
  if (count === 0) return null;

  return (
    <Button
      variant="secondary"
      label={t('settings.showHiddenReports', { count })}
      onPress={() => {
        playSelectionHaptic();
        unhideAllReports();
      }}
    />
  );
}
