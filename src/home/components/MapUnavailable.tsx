import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateMessage } from '@/ui/StateMessage';
import { CARD_GAP, createThemedStyles, SCREEN_MARGIN } from '@/ui/theme';
import { ToastView } from '@/ui/ToastView';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { openFromMap } from '../openFromMap';
import { ActionBar } from './ActionBar';
import { MapHeader } from './MapHeader';

/** The home screen of a phone that cannot draw the map: only the controls that work without it. */
export function MapUnavailable({ waveLayer }: { waveLayer: WaveLayerState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: Math.max(bottom, CARD_GAP) }]}>
      <MapHeader waveLayer={waveLayer} />
      <ToastView />
      <ScrollView contentContainerStyle={styles.message}>
        <StateMessage
          icon="map"
          title={t('map.unavailable.title')}
          message={t('map.unavailable.message')}
          action={{ label: t('map.unavailable.search'), onPress: () => openFromMap('/search') }}
        />
      </ScrollView>
      <ActionBar />
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      gap: CARD_GAP,
      paddingHorizontal: SCREEN_MARGIN,
      backgroundColor: palette.sheet,
    },
    message: { flexGrow: 1, justifyContent: 'center' },
  }),
);
