import { useTranslation } from 'react-i18next';

import { AboutMenu } from '@/about/components/AboutMenu';
import { Sheet } from '@/ui/Sheet';

import { DisplaySettings } from './DisplaySettings';
import { HiddenReportsSetting } from './HiddenReportsSetting';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.title')}>
      <UnitSettings />
      <DisplaySettings />
      <HiddenReportsSetting />
      <AboutMenu />
    </Sheet>
  );
}
