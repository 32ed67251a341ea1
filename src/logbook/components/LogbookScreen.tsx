import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restartQueries } from '@/api/restartQueries';
import { useServices } from '@/platform/services';
import { IconButton } from '@/ui/IconButton';
import { SheetHeader, SheetSubtitle } from '@/ui/SheetHeader';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { LOGBOOK_QUERY_KEY } from '../database';
import { exportLogbook } from '../exportLogbook';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { getEntryPagesQuery, getMonthCountsQuery } from '../logbookQueries';
import { syncLogbook } from '../sync/syncLogbook';
import { EntryList } from './EntryList';
import { MonthFilter } from './MonthFilter';

export function LogbookScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const monthsQuery = useQuery(getMonthCountsQuery(services));
  const monthCounts = monthsQuery.data ?? [];
  // Deleting a month's last entry removes its filter.
  const filter = monthCounts.find(({ month }) => month === chosenMonth);
  const filterMonth = filter?.month ?? null;
  const pagesQuery = useInfiniteQuery(getEntryPagesQuery(services, filterMonth));
  const deletion = useDeleteEntry();
  const csvExport = useMutation({ mutationFn: () => exportLogbook(services) });

  useEffect(() => void syncLogbook(services), [services]);

  const hasReadFailed = monthsQuery.isError || pagesQuery.isError;
  const entries = hasReadFailed ? [] : (pagesQuery.data?.pages.flat() ?? []);
  const count = filter?.entryCount ?? sum(monthCounts, ({ entryCount }) => entryCount);
  const countText = count > 0 ? t('logbook.count', { count }) : undefined;
  const errorMessage =
    (deletion.hasFailed && t('logbook.delete.failed')) ||
    (csvExport.isError && t('logbook.exportFailed'));
  useAnnouncement(errorMessage || undefined);

  function renderEmptyState() {
    if (hasReadFailed) {
      const retry = () => void restartQueries(services, LOGBOOK_QUERY_KEY);
      return (
        <StateMessage
          icon="warning"
          title={t('logbook.readError.title')}
          message={t('logbook.readError.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    if (monthsQuery.isPending || count > 0) return <SkeletonRows rowCount={6} />;
    return (
      <StateMessage
        icon="logbook"
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
        action={{ label: t('logbook.empty.action'), onPress: () => router.push('/report/new') }}
      />
    );
  }

  // The list is mounted in every state, because an iOS form sheet binds to its first scroll view.
  return (
    <>
      <SheetHeader
        title={t('logbook.title')}
        subtitle={errorMessage ? <SheetSubtitle text={errorMessage} color="error" /> : countText}
        actions={
          count > 0 && (
            <IconButton
              icon="export"
              label={t('logbook.export')}
              disabled={csvExport.isPending}
              onPress={() => csvExport.mutate()}
            />
          )
        }
      />
      <EntryList
        entries={entries}
        header={
          <MonthFilter
            months={monthCounts.map(({ month }) => month)}
            value={filterMonth}
            onChange={setChosenMonth}
          />
        }
        emptyState={renderEmptyState()}
        onEndReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })}
        onDelete={deletion.requestDeletion}
      />
    </>
  );
}
