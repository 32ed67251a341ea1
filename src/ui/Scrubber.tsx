import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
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
    <GestureDetector gesture={useScrubGesture(onScrub)} touchAction="pan-y">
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
        {children}
      </View>
    </GestureDetector>
  );
}
