import { format } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { getReportHref } from '@/map/sheetLinks';
import { formatReportTitle, getCellPoint } from '@/reports/descriptors';
import { usePlaceName } from '@/reports/hooks/usePlaceName';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useIsSpaceLimited } from '@/ui/useIsSpaceLimited';

import { getLocalDate, type LogEntry, type SyncState } from '../logEntry';
import { SyncStateBadge } from './SyncStateBadge';

interface EntryRowProps {
  entry: LogEntry;
  syncState: SyncState;
  onDelete: () => void;
}

export function EntryRow({ entry, syncState, onDelete }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatHeight, formatPeriod, formatTime } = useFormatter();
  const placeName = usePlaceName(getCellPoint(entry));
  const separator = useIsSpaceLimited() ? '\n' : ' · ';
  const localDate = getLocalDate(entry);
  const title = formatReportTitle(t, entry);

  function getDetail(form: keyof Phrase): string {
    if (syncState === 'failed' || syncState === 'pending') return t(`logbook.rowHint.${syncState}`);
    const { hs = null, tp = null } = entry.weather ?? {};
    if (hs === null) return formatTime(localDate);
    const height = formatHeight(hs)[form];
    return tp === null
      ? height
      : t('waves.heightAtPeriod', { height, period: formatPeriod(tp)[form] });
  }

  const spokenParts = [
    title,
    format(localDate, 'EEEE, MMMM d'),
    placeName,
    getDetail('spoken'),
    t(`logbook.state.${syncState}`),
  ];

  return (
    <ListRow
      title={title}
      subtitle={[placeName, getDetail('text')].filter(Boolean).join(separator)}
      label={spokenParts.filter(Boolean).join(', ')}
      leading={
        <View style={styles.date}>
          <Text variant="footnote" weight="600" color="secondaryText">
            {format(localDate, 'EEE').toUpperCase()}
          </Text>
          <Text variant="title" maxScale={1.2}>
            {format(localDate, 'd')}
          </Text>
        </View>
      }
      trailing={<SyncStateBadge syncState={syncState} />}
      onPress={() => router.push(getReportHref(entry.id))}
      onLongPress={onDelete}
      accessibilityActions={[{ name: 'delete', label: t('logbook.delete.action') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
    />
  );
}

const styles = StyleSheet.create({ date: { minWidth: 34, alignItems: 'center' } });
