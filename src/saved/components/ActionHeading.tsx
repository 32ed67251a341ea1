import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET_SIZE, useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface ActionHeadingProps {
  title: string;
  detail?: string;
  action: { title: string; label: string; onPress: () => void };
}

/** A SectionHeading with a text button at its end. */
export function ActionHeading({ action, ...heading }: ActionHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, !isLargeText && styles.raisedRow]}>
      <View style={styles.heading}>
        <SectionHeading {...heading} />
      </View>
      <Touchable label={action.label} onPress={action.onPress} style={styles.button}>
        <Text color="accent" weight="600" maxScale={1.6}>
          {action.title}
        </Text>
      </Touchable>
    </View>
  );
}

// The negative margin lets the button's touch target use the gap above the section.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  raisedRow: { marginTop: -8 },
  heading: { flex: 1, paddingBottom: 2 },
  button: {
    minWidth: 72,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 14,
    paddingBottom: 8,
  },
});
