import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/ui/FloatingSurface';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { CARD_GAP } from '@/ui/theme';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { useHeaderText } from '../hooks/useHeaderText';
import { openFromMap } from '../openFromMap';

export function MapHeader({ waveLayer }: { waveLayer: WaveLayerState }) {
  const { t } = useTranslation();
  const { title, subtitle } = useHeaderText(waveLayer);
  const isCompact = useIsCompactWidth();
  const maxScale = isCompact ? 1 : 1.15;

  return (
    <View style={styles.header}>
      <FloatingSurface style={styles.capsule}>
        {!isCompact && <Icon name="waves" size={24} color="accent" />}
        <View accessible role="heading" style={styles.texts}>
          <Text weight="600" maxScale={maxScale} numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxScale={maxScale}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon="search"
          label={t('map.search')}
          background={null}
          onPress={() => openFromMap('/search')}
        />
      </FloatingSurface>
      <FloatingSurface>
        <IconButton
          icon="menu"
          label={t('map.menu')}
          background={null}
          onPress={() => openFromMap('/settings')}
        />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, pointerEvents: 'box-none' },
  capsule: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
  },
  texts: { flex: 1, marginRight: -14 },
});
