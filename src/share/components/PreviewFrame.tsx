import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, SCREEN_MARGIN } from '@/ui/theme';

import { CARD_SIZE, toPoints } from '../cardLayout';
import { useShareSheetLayout } from '../hooks/useShareSheetLayout';

const CARD_WIDTH = toPoints(CARD_SIZE.widthPixels);
const CARD_HEIGHT = toPoints(CARD_SIZE.heightPixels);
const NOTICE_HEIGHT = 64;

interface PreviewFrameProps {
  label: string;
  hasNotice?: boolean;
  children: ReactNode;
}

/** Scales a view of the card's size to fit the sheet, with the Share button still on screen. */
export function PreviewFrame({ label, hasNotice = false, children }: PreviewFrameProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { previewHeight } = useShareSheetLayout();
  const [availableWidth, setAvailableWidth] = useState(window.width - 2 * SCREEN_MARGIN);
  const availableHeight = previewHeight - (hasNotice ? NOTICE_HEIGHT : 0);
  const scale = Math.min(availableWidth / CARD_WIDTH, availableHeight / CARD_HEIGHT);

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.frame, { width: scale * CARD_WIDTH, height: scale * CARD_HEIGHT }]}
      >
        <View style={[styles.content, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      borderRadius: 20,
      overflow: 'hidden',
      boxShadow: `0 0 0 1px ${palette.floatingBorder}`,
    },
    content: {
      position: 'absolute',
      width: CARD_WIDTH,
      height: CARD_HEIGHT,
      transformOrigin: 'left top',
    },
  }),
);
