import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { CARD_GAP, SCREEN_MARGIN } from './theme';

/** The margins of a sheet's scrolling content, clear of the home indicator. */
export function useSheetContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN };
}

/**
 * A header above a scrolling column of cards. An iOS form sheet sizes its scroll view only when
 * the screen's direct children are one header and that scroll view, so do not wrap a Sheet.
 */
export function Sheet({ children, ...header }: SheetHeaderProps & { children: ReactNode }) {
  const contentStyle = useSheetContentStyle();
  return (
    <>
      <SheetHeader {...header} />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
      >
        {children}
      </ScrollView>
    </>
  );
}
