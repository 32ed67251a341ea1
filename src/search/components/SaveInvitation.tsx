import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarIcon } from '@/saved/components/StarIcon';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';

export function SaveInvitation() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card accessible style={[styles.card, !isLargeText && styles.row]}>
      <IconBadge icon={<StarIcon isFilled size={28} />} color="saved" size={52} />
      <View style={styles.texts}>
        <Text variant="headline">{t('search.invitation.title')}</Text>
        <Text color="secondaryText">{t('search.invitation.message')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 16 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 2 },
});
