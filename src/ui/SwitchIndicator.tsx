import { StyleSheet, Switch, View } from 'react-native';

import { palettes } from './palette';
import { usePalette } from './theme';

/** Shows the state of a row with the role "switch". A switch alone is under 44 points high. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { accent } = usePalette();
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} trackColor={{ true: accent }} thumbColor={palettes.light.card} />
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
