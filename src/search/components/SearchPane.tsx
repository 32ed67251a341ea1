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
      aria-hidden={isHidden}
      style={[styles.pane, isHidden && shownWhen === 'typed' && styles.removed]}
    >
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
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
    removed: { display: 'none' },
    content: { paddingTop: 8 },
  }),
);
