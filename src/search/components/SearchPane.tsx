import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSheetContentStyle } from '@/ui/Sheet';
import { createThemedStyles } from '@/ui/theme';

import { useQueryText } from '../queryText';

const SCROLL_EVENT_INTERVAL_MS = 100;

interface SearchPaneProps {
  shownWhen: 'empty' | 'typed';
  children: ReactNode;
}

/**
 * One of two scroll views that fill their parent. The 'typed' pane covers the 'empty' one, which
 * stays drawn below it, so that the first and the last keystroke leave the saved rows alone.
 */
export function SearchPane({ shownWhen, children }: SearchPaneProps) {
  const styles = useStyles();
  const contentStyle = useSheetContentStyle();
  const text = useQueryText();
  const isHidden = shownWhen !== (text.trim() === '' ? 'empty' : 'typed');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isScrolledRef = useRef(false);

  useEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [text]);

  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.pane, isHidden && shownWhen === 'typed' && styles.offScreen]}
    >
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // iOS ignores a tap on the status bar when two scroll views accept it.
        scrollsToTop={shownWhen === 'empty'}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => {
          isScrolledRef.current = nativeEvent.contentOffset.y > 0;
        }}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    pane: { ...StyleSheet.absoluteFill, backgroundColor: palette.sheet },
    // With `display: 'none'`, iOS would create the scroll view after the keyboard, without an inset.
    offScreen: { transform: [{ translateX: '-100%' }] },
    content: { paddingTop: 8 },
  }),
);
