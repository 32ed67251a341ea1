import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import type { IconName } from '@/ui/icons';
import type { Palette } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET_SIZE, useIsLargeText } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

interface StatusCardProps {
  icon: IconName;
  color: keyof Palette;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A state and what it means, among other cards. */
export function StatusCard({ icon, color, title, message, action }: StatusCardProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {!useIsLargeText() && <IconBadge icon={icon} color={color} />}
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text color="secondaryText">{message}</Text>
        </View>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
  action: { minHeight: TOUCH_TARGET_SIZE },
});
