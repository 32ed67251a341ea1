import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useScrubGesture } from './useScrubGesture';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  label: string;
  /** What a screen reader says for the selected position. */
  spokenValue: string;
  /** Receives the x of a tap or horizontal drag, from the left edge. */
  onScrub: (x: number) => void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep: (direction: 1 | -1) => void;
  onWidthChange: (width: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a chart or slider adjustable by touch and by screen reader. */
export function Scrubber({
  label,
  spokenValue,
  onScrub,
  onStep,
  onWidthChange,
  style,
  children,
}: ScrubberProps) {
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={spokenValue}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      style={style}
    >
      <ScrubSurface onScrub={onScrub}>{children}</ScrubSurface>
    </View>
  );
}

/** A component of its own, so that a new `spokenValue` does not render the detector again. */
function ScrubSurface({ onScrub, children }: Pick<ScrubberProps, 'onScrub' | 'children'>) {
  return (
    <GestureDetector gesture={useScrubGesture(onScrub)} touchAction="pan-y">
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flexGrow: 1 } });
