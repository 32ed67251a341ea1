import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconBadge } from './IconBadge';
import type { IconName } from './icons';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompactWidth } from './useIsCompactWidth';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or error state: an icon, what happened, and what to do next. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  // Where space is short the icon gives way, so that the action stays inside a half sheet.
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        isLargeText && styles.wideContainer,
      ]}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <IconBadge icon={icon} size={isCompact ? 44 : 56} />
        </View>
      )}
      <Text variant="headline" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={[styles.message, !isLargeText && styles.narrowMessage]}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 20 },
  compactContainer: { paddingTop: 4 },
  wideContainer: { paddingHorizontal: 0 },
  icon: { marginBottom: 12 },
  title: { textAlign: 'center' },
  message: { marginTop: 4, textAlign: 'center' },
  narrowMessage: { maxWidth: 272 },
  action: { marginTop: 18, minWidth: 168, minHeight: 48 },
});
