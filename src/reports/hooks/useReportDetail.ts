import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';

import type { Report } from '@/api/types';
import type { Phrase } from '@/format/quantity';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { getEntryQuery } from '@/logbook/logbookQueries';
import type { LogEntry } from '@/logbook/logEntry';
import { useServices } from '@/platform/services';

import { hiddenReportsStore } from '../hiddenReportsStore';
import { hasExpired, knownReportsStore } from '../knownReportsStore';
import { getReportQuery } from '../reportQueries';
import { useServerNow } from './useServerNow';

export type ReportDetail =
  | { kind: 'own'; report: LogEntry; age: Phrase }
  | { kind: 'public'; report: Report; age: Phrase; cachedDataMessage: string | null }
  | { kind: 'error'; retry: () => void }
  | { kind: 'loading' | 'hidden' | 'gone' };

/** Looks for the report in the Logbook, then on the server, and meanwhile among the map's blobs. */
export function useReportDetail(id: string): ReportDetail {
  const services = useServices();
  const { formatAge } = useFormatter();
  const now = useNow();
  const serverNow = useServerNow();
  const known = useSnapshot(knownReportsStore.state);
  const isHidden = useSnapshot(hiddenReportsStore.state).reports.some((report) => report.id === id);

  const { data: entry, isPending: isEntryPending } = useQuery(getEntryQuery(services, id));
  const query = useQuery({ ...getReportQuery(services, id), enabled: !isEntryPending && !entry });
  const cachedDataMessage = useCachedDataMessage({
    dataUpdatedAt: query.dataUpdatedAt || known.updatedAt,
    errorUpdatedAt: query.errorUpdatedAt,
  });

  if (entry) return { kind: 'own', report: entry, age: formatAge(new Date(entry.createdAt), now) };
  if (isEntryPending) return { kind: 'loading' };

  const report = query.data ?? known.reports.find((candidate) => candidate.id === id);
  if (query.data === null || (report && hasExpired(report, serverNow.getTime()))) {
    return { kind: 'gone' };
  }
  if (isHidden) return { kind: 'hidden' };
  if (report) {
    const age = formatAge(new Date(report.createdAt), serverNow);
    return { kind: 'public', report, age, cachedDataMessage };
  }
  return query.isError ? { kind: 'error', retry: () => void query.refetch() } : { kind: 'loading' };
}
