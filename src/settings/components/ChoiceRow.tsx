import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  /** Shows the effect of the present choice. */
  detail?: string;
};

export function ChoiceRow<Value extends string>({ detail, ...control }: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="headline">{control.label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      <SegmentedControl {...control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 8, gap: 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
