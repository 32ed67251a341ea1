import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconBadge } from './IconBadge';
import type { IconName } from './icons';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or error state: an icon, what happened, and what to do next. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconBadge icon={icon} size={56} />
      <Text variant="headline" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 20 },
  title: { marginTop: 14, textAlign: 'center' },
  message: { marginTop: 4, textAlign: 'center' },
  action: { marginTop: 18, minWidth: 168, minHeight: 48 },
});
