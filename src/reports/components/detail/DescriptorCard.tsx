import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import type { ReportContent } from '../../descriptors';

export function DescriptorCard({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  const { size, surface, shape, crowd, note } = content;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.badges}>
        <Badge color="report" text={t(`reports.size.${size}`)} />
        <Badge color="report" text={t(`reports.surface.${surface}`)} />
        {shape && <Badge color="report" text={t(`reports.shape.${shape}`)} />}
        {crowd && <Badge color="report" text={t(`reports.crowdInBadge.${crowd}`)} />}
      </View>
      {note ? (
        <Text variant="headline" weight="400">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
