import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useNow } from '@/format/useNow';
import { useServerNow } from '@/reports/hooks/useServerNow';
import { Divider } from '@/ui/ListGroup';
import { SectionHeading } from '@/ui/Section';
import { useSheetContentStyle } from '@/ui/Sheet';
import { CARD_RADIUS, createThemedStyles, SCREEN_MARGIN } from '@/ui/theme';

import { getCurrentSyncState, getLocalMonth, type LogEntry } from '../logEntry';
import { formatMonthName } from '../monthName';
import { EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

interface EntryListProps {
  entries: LogEntry[];
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
  onDelete: (entry: LogEntry) => void;
}

/** A virtualized list in which the rows of each month form one card. */
export function EntryList({ entries, header, emptyState, onEndReached, onDelete }: EntryListProps) {
  const styles = useStyles();
  const now = useNow();
  const serverNow = useServerNow();
  const { paddingBottom } = useSheetContentStyle();

  function renderEntry({ item: entry, index }: { item: LogEntry; index: number }) {
    const month = getLocalMonth(entry);
    const isInMonth = (other?: LogEntry) => other !== undefined && getLocalMonth(other) === month;
    const isFirst = !isInMonth(entries[index - 1]);
    const isLast = !isInMonth(entries[index + 1]);
    return (
      <View style={[styles.item, isFirst && styles.firstItem]}>
        {isFirst && <SectionHeading title={formatMonthName(month, now, 'long')} />}
        <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
          {!isFirst && <Divider />}
          <SwipeToDelete onDelete={() => onDelete(entry)}>
            <EntryRow
              entry={entry}
              syncState={getCurrentSyncState(entry, serverNow)}
              onDelete={() => onDelete(entry)}
            />
          </SwipeToDelete>
        </View>
      </View>
    );
  }

  return (
    <FlatList
      nestedScrollEnabled
      testID="logbook-entries"
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      initialNumToRender={12}
      windowSize={7}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    item: { paddingHorizontal: SCREEN_MARGIN },
    firstItem: { paddingTop: 8 },
    card: { overflow: 'hidden', backgroundColor: palette.card },
    cardTop: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
    cardBottom: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  }),
);
