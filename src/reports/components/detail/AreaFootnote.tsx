import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';

import { useServerNow } from '../../hooks/useServerNow';

/** `expiresAt` is null for a report that is not on the map. */
export function AreaFootnote({ expiresAt }: { expiresAt: string | null }) {
  const { t } = useTranslation();
  const serverNow = useServerNow();

  function getText(): string {
    if (expiresAt === null) return t('reports.detail.blurred');
    const minuteCount = Math.max(1, differenceInMinutes(expiresAt, serverNow));
    return minuteCount < 60
      ? t('reports.detail.leavesInMinutes', { count: minuteCount })
      : t('reports.detail.leavesInHours', { count: Math.floor(minuteCount / 60) });
  }

  return (
    <Text variant="caption" color="secondaryText" style={styles.footnote}>
      {getText()}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
