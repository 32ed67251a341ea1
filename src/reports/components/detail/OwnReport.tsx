import { format } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { SyncStateBadge } from '@/logbook/components/SyncStateBadge';
import { useDeleteEntry } from '@/logbook/hooks/useDeleteEntry';
import { getCurrentSyncState, getLocalDate, type LogEntry } from '@/logbook/logEntry';
import { Button } from '@/ui/Button';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

import { useServerNow } from '../../hooks/useServerNow';
import { getReverifyHref } from '../../reportLinks';
import { StatusCard } from '../StatusCard';
import { AreaFootnote } from './AreaFootnote';
import { DescriptorCard } from './DescriptorCard';
import { WeatherSection } from './WeatherSection';

/** An entry of the user's Logbook, with its exact time and sync state. */
export function OwnReport({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const syncState = getCurrentSyncState(entry, useServerNow());
  const { requestDeletion, hasFailed } = useDeleteEntry(() => router.back());

  const localDate = getLocalDate(entry);
  const time = t('reports.detail.exactTime', {
    date: format(localDate, 'EEE, MMM d, yyyy'),
    time: formatTime(localDate),
  });
  const summary = t(`logbook.stateSummary.${syncState}`);

  return (
    <>
      {syncState === 'pending' && (
        <StatusCard
          icon="clock"
          color="warning"
          title={t('reports.detail.pending.title')}
          message={t('reports.detail.pending.message')}
        />
      )}
      {entry.failureReason && (
        <StatusCard
          icon="warning"
          color="error"
          title={t('reports.detail.failedTitle')}
          message={t(`reports.refusal.${entry.failureReason}`)}
          action={{
            label: t('reports.detail.reverify'),
            onPress: () => router.push(getReverifyHref(entry.id)),
          }}
        />
      )}
      <DescriptorCard content={entry} />
      {entry.weather && <WeatherSection weather={entry.weather} />}
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="logbook" />}
          title={time}
          subtitle={summary}
          label={`${time}, ${t(`logbook.state.${syncState}`)}, ${summary}`}
          trailing={<SyncStateBadge syncState={syncState} />}
        />
      </ListGroup>
      {hasFailed && <Notice icon="warning" color="error" text={t('logbook.delete.failed')} />}
      <Button
        variant="destructive"
        icon="delete"
        label={t('reports.detail.delete')}
        onPress={() => requestDeletion(entry)}
      />
      <AreaFootnote expiresAt={syncState === 'posted' ? entry.expiresAt : null} />
    </>
  );
}
