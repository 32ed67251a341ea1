import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** Steps through the reports of one blob or one spot, newest first. */
export function GroupPager({ id, groupIds }: { id: string; groupIds: readonly string[] }) {
  const { t } = useTranslation();
  const index = groupIds.indexOf(id);
  const position = t('reports.detail.position', { position: index + 1, total: groupIds.length });
  useAnnouncement(position);

  function getStepProps(targetId: string | undefined) {
    return {
      color: 'accent',
      background: null,
      disabled: targetId === undefined,
      onPress() {
        playSelectionHaptic();
        router.setParams({ id: targetId });
      },
    } as const;
  }

  return (
    <Card style={styles.pager}>
      <IconButton
        icon="back"
        label={t('reports.detail.newer')}
        {...getStepProps(groupIds[index - 1])}
      />
      <Text weight="600" maxScale={1.4} style={styles.position}>
        {position}
      </Text>
      <IconButton
        icon="chevron"
        label={t('reports.detail.older')}
        {...getStepProps(groupIds[index + 1])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { padding: 0, flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, textAlign: 'center' },
});
