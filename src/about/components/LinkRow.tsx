import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface LinkRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A row that leaves the app. Unlike a ListRow's, its icon stays beside the text at any size. */
export function LinkRow({ title, subtitle, onPress }: LinkRowProps) {
  return (
    <Touchable role="link" label={`${title}, ${subtitle}`} style={styles.row} onPress={onPress}>
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </View>
      <Icon name="externalLink" size={17} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
});
