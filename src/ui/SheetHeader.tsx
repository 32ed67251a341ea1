import { router } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import type { Palette } from './palette';
import { IsFormSheetContext } from './RouteFrame';
import { Skeleton } from './Skeleton';
import { Text, useTextStyle } from './Text';
import { createThemedStyles, SCREEN_MARGIN, useIsLargeText } from './theme';
import { useIsCompactWidth } from './useIsCompactWidth';

export interface SheetHeaderProps {
  /** Null while the title is loading. */
  title: string | null;
  /** A string, or an element that renders a SheetSubtitle. */
  subtitle?: string | ReactElement;
  /** IconButtons before the close button. */
  actions?: ReactNode;
}

export function SheetHeader({ title, subtitle, actions }: SheetHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFormSheet = use(IsFormSheetContext);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWidth();
  // iOS draws the grabber and keeps a modal below the status bar; Android does neither.
  const isIos = Platform.OS === 'ios';
  const marginTop = isFormSheet || isIos ? 0 : insets.top;
  const isLargeText = useIsLargeText();
  const maxTitleScale = actions ? 1.2 : undefined;
  const titleHeight = useTextStyle('title', maxTitleScale).lineHeight;
  // Beside the buttons, a subtitle would wrap.
  const isSubtitleBelow = actions ? isLargeText || isCompact : isLargeText && isCompact;
  const subtitleText = typeof subtitle === 'string' ? <SheetSubtitle text={subtitle} /> : subtitle;

  return (
    <View collapsable={false} style={[styles.header, { marginTop }]}>
      {isFormSheet && !isIos && (
        <View style={styles.grabberRow}>
          <View style={styles.grabber} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.titles}>
          {title === null ? (
            <Skeleton width={150} height={titleHeight} />
          ) : (
            <Text
              role="heading"
              variant="title"
              maxScale={maxTitleScale}
              numberOfLines={isSubtitleBelow ? 3 : 2}
            >
              {title}
            </Text>
          )}
          {!isSubtitleBelow && subtitleText}
        </View>
        <View style={[styles.actions, isCompact && styles.compactActions]}>
          {actions}
          <IconButton icon="close" label={t('common.close')} onPress={() => router.back()} />
        </View>
      </View>
      {isSubtitleBelow && <View style={styles.subtitleRow}>{subtitleText}</View>}
    </View>
  );
}

export interface SheetSubtitleProps {
  text: string;
  /** What a screen reader says, when `text` has an abbreviation. */
  label?: string;
  color?: keyof Palette;
}

export function SheetSubtitle({ text, label, color = 'secondaryText' }: SheetSubtitleProps) {
  return (
    <Text aria-label={label} variant="caption" color={color} maxScale={1.5}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 18, paddingBottom: 12 },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
    subtitleRow: { paddingHorizontal: 4 },
    grabberRow: { position: 'absolute', top: 6, left: 0, right: 0, alignItems: 'center' },
    grabber: {
      width: 36,
      height: 5,
      borderRadius: 3,
      backgroundColor: palette.secondaryText,
      opacity: 0.4,
    },
    titles: { flex: 1, paddingLeft: 4 },
    actions: { flexDirection: 'row', gap: 8 },
    compactActions: { gap: 4, marginLeft: -4 },
  }),
);
