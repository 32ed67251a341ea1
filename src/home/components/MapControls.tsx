import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { updateSettings, useSettings } from '@/settings/settingsStore';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import type { IconName } from '@/ui/icons';
import { CARD_GAP, usePalette } from '@/ui/theme';

import { useLocateMe } from '../hooks/useLocateMe';
import { openFromMap } from '../openFromMap';

interface Toggle {
  isOn: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

function ToggleButton({
  icon,
  label,
  isOn,
  isDisabled,
  onToggle,
}: Toggle & { icon: IconName; label: string }) {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      icon={icon}
      label={label}
      color={isOn ? 'accent' : 'text'}
      background={null}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
    />
  );
}

interface MapControlsProps {
  timeline: Toggle;
  /** Above a sheet there is room only for the wind and locate buttons. */
  isAboveSheet: boolean;
  canShare: boolean;
}

export function MapControls({ timeline, isAboveSheet, canShare }: MapControlsProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { windLayer } = useSettings();
  const { locate, isLocating } = useLocateMe();

  return (
    <View style={styles.controls}>
      <FloatingSurface>
        {!isAboveSheet && (
          <ToggleButton icon="timeline" label={t('map.timeline.toggle')} {...timeline} />
        )}
        <ToggleButton
          icon="wind"
          label={t('map.wind')}
          isOn={windLayer}
          onToggle={() => updateSettings({ windLayer: !windLayer })}
        />
        {!isAboveSheet && (
          <IconButton
            icon="share"
            label={t('map.shareMap')}
            background={null}
            disabled={!canShare}
            onPress={() => openFromMap('/share/map')}
          />
        )}
      </FloatingSurface>
      <FloatingSurface>
        <IconButton
          icon={isLocating ? <ActivityIndicator color={accent} /> : 'locate'}
          label={t('map.locate')}
          aria-busy={isLocating}
          background={null}
          onPress={isLocating ? undefined : locate}
        />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: CARD_GAP, pointerEvents: 'box-none' } });
