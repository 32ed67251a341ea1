import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { SheetHeader } from '@/ui/SheetHeader';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';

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
  const monthCounts = monthsQuery.data;
  // Deleting a month's last entry removes its filter.
  const filter = monthCounts?.find(({ month }) => month === chosenMonth);
  const filterMonth = filter?.month ?? null;
  const pagesQuery = useInfiniteQuery(getEntryPagesQuery(services, filterMonth));
  const deletion = useDeleteEntry();
  const csvExport = useMutation({ mutationFn: () => exportLogbook(services) });

  useEffect(() => void syncLogbook(services), [services]);

  if (monthsQuery.isError || pagesQuery.isError) {
    const retry = () => void Promise.all([monthsQuery.refetch(), pagesQuery.refetch()]);
    return (
      <Sheet title={t('logbook.title')}>
        <StateMessage
          icon="warning"
          title={t('logbook.readError.title')}
          message={t('logbook.readError.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Sheet>
    );
  }

  if (!monthCounts || !pagesQuery.data) {
    return (
      <Sheet title={t('logbook.title')}>
        <SkeletonRows rowCount={6} />
      </Sheet>
    );
  }

  if (monthCounts.length === 0) {
    return (
      <Sheet title={t('logbook.title')}>
        <StateMessage
          icon="logbook"
          title={t('logbook.empty.title')}
          message={t('logbook.empty.message')}
          action={{ label: t('logbook.empty.action'), onPress: () => router.push('/report/new') }}
        />
      </Sheet>
    );
  }

  const count = filter?.entryCount ?? sum(monthCounts, ({ entryCount }) => entryCount);
  const errorMessage =
    (deletion.hasFailed && t('logbook.delete.failed')) ||
    (csvExport.isError && t('logbook.exportFailed'));

  return (
    <>
      <SheetHeader
        title={t('logbook.title')}
        subtitle={errorMessage || t('logbook.count', { count })}
        subtitleColor={errorMessage ? 'error' : 'secondaryText'}
        actions={
          <IconButton
            icon="export"
            label={t('logbook.export')}
            disabled={csvExport.isPending}
            onPress={() => csvExport.mutate()}
          />
        }
      />
      <EntryList
        entries={pagesQuery.data.pages.flat()}
        filterMonth={filterMonth}
        header={
          <MonthFilter
            months={monthCounts.map(({ month }) => month)}
            value={filterMonth}
            onChange={setChosenMonth}
          />
        }
        onEndReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })}
        onDelete={deletion.requestDeletion}
      />
    </>
  );
}
