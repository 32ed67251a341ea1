import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { createThemedStyles, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  title: string;
  /** What a screen reader says, when the title is an abbreviation. */
  label?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            label={segment.label ?? segment.title}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(segment.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                maxScale={1.2}
                numberOfLines={1}
              >
                {segment.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn shorter than the touch targets.
const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    control: { flexDirection: 'row', height: TOUCH_TARGET_SIZE },
    track: {
      position: 'absolute',
      top: 5,
      bottom: 5,
      left: 0,
      right: 0,
      borderRadius: 10,
      backgroundColor: palette.controlFill,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: TOUCH_TARGET_SIZE,
      paddingVertical: 7,
      paddingHorizontal: 2,
    },
    segment: {
      flex: 1,
      paddingHorizontal: 4,
      borderRadius: 8,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: {
      backgroundColor: palette.controlSelected,
      boxShadow: `0 1px 3px ${palette.shadow}`,
    },
  }),
);
