import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import type { IconName } from '@/ui/icons';
import type { Palette } from '@/ui/palette';
import { Text } from '@/ui/Text';

interface TopicCardProps {
  icon: IconName;
  color?: keyof Palette;
  title: string;
  paragraphs: readonly string[];
  /** An illustration between the title and the paragraphs. */
  children?: ReactNode;
}

export function TopicCard({ icon, color, title, paragraphs, children }: TopicCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={icon} color={color} />
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
