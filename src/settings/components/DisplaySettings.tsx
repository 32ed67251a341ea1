import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { playSelectionHaptic } from '@/ui/haptics';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { palettes } from '@/ui/palette';
import { Section } from '@/ui/Section';
import { usePalette } from '@/ui/theme';

import { updateSettings, useSettings } from '../settingsStore';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySettings() {
  const { t } = useTranslation();
  const { accent } = usePalette();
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
          trailing={
            // The whole row is the control, so the Switch only shows its state.
            <View aria-hidden style={styles.indicator}>
              <Switch
                value={windLayer}
                trackColor={{ true: accent }}
                thumbColor={palettes.light.card}
              />
            </View>
          }
          onPress={toggleWindLayer}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
