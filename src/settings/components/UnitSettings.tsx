import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';

import { updateSettings, useSettings } from '../settingsStore';
import { ChoiceRow } from './ChoiceRow';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const WIND_UNITS = ['knots', 'milesPerHour', 'kilometersPerHour', 'metersPerSecond'] as const;

export function UnitSettings() {
  const { t } = useTranslation();
  const { units, windUnit } = useSettings();
  const { height, distance, temperature } = useFormatter().displayUnits;
  const symbols = [height, distance, temperature].map((unit) => t(`format.unitSymbols.${unit}`));

  return (
    <Section title={t('settings.units.heading')}>
      <ListGroup dividerInset={14}>
        <ChoiceRow
          label={t('settings.units.label')}
          detail={symbols.join(' · ')}
          segments={UNIT_SYSTEMS.map((value) => ({ value, title: t(`settings.units.${value}`) }))}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
        <ChoiceRow
          label={t('settings.windUnit.label')}
          segments={WIND_UNITS.map((value) => ({
            value,
            title: t(`format.unitSymbols.${value}`),
            label: t(`settings.windUnit.${value}`),
          }))}
          value={windUnit}
          onChange={(value) => updateSettings({ windUnit: value })}
        />
      </ListGroup>
    </Section>
  );
}
