import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FULL_DETENT } from '@/ui/presentation';
import { SCREEN_MARGIN, useIsLargeText } from '@/ui/theme';

import { CARD_SIZE } from '../cardLayout';

/** The sheet's header, note, button and margins. */
const CONTROLS_HEIGHT = 184;
const LARGE_TEXT_CONTROLS_HEIGHT = 216;
/** The tallest status bar and home indicator. The detent is set outside the sheet and its insets. */
const MAX_INSETS = { top: 62, bottom: 34 };

/** The detent that just fits the card at full width, and the height that it leaves for the card. */
export function useShareSheetLayout(): { detent: number; previewHeight: number } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const controlsHeight = useIsLargeText() ? LARGE_TEXT_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
  const cardHeight =
    ((window.width - 2 * SCREEN_MARGIN) * CARD_SIZE.heightPixels) / CARD_SIZE.widthPixels;
  const contentHeight = cardHeight + controlsHeight + MAX_INSETS.bottom;
  const detent = Math.min(FULL_DETENT, contentHeight / (window.height - MAX_INSETS.top));
  const sheetHeight = detent * (window.height - insets.top) - insets.bottom;

  return { detent, previewHeight: sheetHeight - controlsHeight };
}
