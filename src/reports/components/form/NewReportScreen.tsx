import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryQuery } from '@/logbook/logbookQueries';
import type { LogEntry } from '@/logbook/logEntry';
import { useServices } from '@/platform/services';
import { NotFoundSheet } from '@/ui/NotFoundSheet';
import { Sheet } from '@/ui/Sheet';
import { SkeletonRows } from '@/ui/SkeletonRows';

import { ReportForm } from './ReportForm';

function ReverifyForm({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const { data: entry, isPending } = useQuery(getEntryQuery(useServices(), entryId));
  // Submitting changes the stored entry, so the form keeps the one that it opened with.
  const [failedEntry, setFailedEntry] = useState<LogEntry | null>(null);
  if (!failedEntry && entry?.syncState === 'failed') setFailedEntry(entry);

  if (failedEntry) return <ReportForm replacedEntry={failedEntry} />;
  if (!isPending) return <NotFoundSheet />;
  return (
    <Sheet title={t('reports.form.reverifyTitle')}>
      <SkeletonRows rowCount={4} />
    </Sheet>
  );
}

export function NewReportScreen() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId ? <ReverifyForm entryId={entryId} /> : <ReportForm replacedEntry={null} />;
}
