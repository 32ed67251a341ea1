import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills a modal, and keeps its last child above the keyboard and the home indicator. */
export function KeyboardFrame({ children }: { children: ReactNode }) {
  const windowHeight = useWindowDimensions().height;
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [frameHeight, setFrameHeight] = useState(windowHeight);
  // The view measures itself within its parent, and an iOS modal starts below the top of the screen.
  const modalTop = Platform.OS === 'ios' ? windowHeight - frameHeight : 0;

  return (
    <KeyboardAvoidingView
      // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the inset, so the two do not add up.
      keyboardVerticalOffset={modalTop - bottomInset}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      testID="keyboard-frame"
      style={styles.frame}
    >
      <View style={[styles.frame, { paddingBottom: bottomInset }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
