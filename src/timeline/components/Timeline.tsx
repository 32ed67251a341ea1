import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/IconButton';
import { FontScaleContext, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { useTimeline } from '../hooks/useTimeline';
import { TimelineSlider } from './TimelineSlider';

// Drawn here because the Material Symbols font has only outlined glyphs.
const PLAY_PATH = 'M6 4 L16 10 L6 16 Z';
const PAUSE_PATH = 'M5 4 H7 V16 H5 Z M13 4 H15 V16 H13 Z';

interface TimelineProps {
  times: readonly string[];
  waveLayer: WaveLayerState;
}

export function Timeline({ times, waveLayer }: TimelineProps) {
  const { t } = useTranslation();
  const { textOnAccent } = usePalette();
  const { selectedTime, isPlaying, selectTime, togglePlayback } = useTimeline(times, waveLayer);

  return (
    <View style={styles.timeline}>
      <IconButton
        icon={
          <Svg width={20} height={20} viewBox="0 0 20 20">
            <Path
              d={isPlaying ? PAUSE_PATH : PLAY_PATH}
              fill={textOnAccent}
              stroke={textOnAccent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        }
        label={t(isPlaying ? 'map.timeline.pause' : 'map.timeline.play')}
        background="accent"
        onPress={togglePlayback}
      />
      <TimelineSlider times={times} selectedTime={selectedTime} onSelect={selectTime} />
      <Touchable
        label={t('map.timeline.returnToNow')}
        disabled={selectedTime === times[0]}
        style={styles.now}
        onPress={() => selectTime(null)}
      >
        <FontScaleContext value={1}>
          <Badge text={t('map.timeline.now')} color="accent" />
        </FontScaleContext>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: 6 },
  now: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
