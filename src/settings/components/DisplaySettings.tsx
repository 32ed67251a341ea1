import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/ui/haptics';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwitchIndicator } from '@/ui/SwitchIndicator';

import { updateSettings, useSettings } from '../settingsStore';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySettings() {
  const { t } = useTranslation();
  const { appearance, windLayer } = useSettings();

  function toggleWindLayer() {
    playSelectionHaptic();
    updateSettings({ windLayer: !windLayer });
  }

  return (
    <Section title={t('settings.display')}>
      <ListGroup dividerInset={14}>
        <ChoiceRow
          label={t('settings.appearance.label')}
          segments={APPEARANCES.map((value) => ({
            value,
            title: t(`settings.appearance.${value}`),
          }))}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
        <ListRow
          role="switch"
          aria-checked={windLayer}
          title={t('settings.windLayer.title')}
          subtitle={t('settings.windLayer.description')}
          trailing={<SwitchIndicator isOn={windLayer} />}
          onPress={toggleWindLayer}
        />
      </ListGroup>
    </Section>
  );
}
