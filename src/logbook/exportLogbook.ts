import { format } from 'date-fns';

import { getQueryClient } from '@/api/queryClient';
import type { Services } from '@/platform/services';
import { getCellPoint } from '@/reports/descriptors';
import { getPlaceNameQuery } from '@/reports/placeName';

import { formatCsv, type NamedEntry } from './csv';
import { listAllEntries } from './readEntries';

/** Hands every entry to the share dialog as a CSV file. */
export async function exportLogbook(services: Services): Promise<void> {
  const namedEntries: NamedEntry[] = [];
  for (const entry of await listAllEntries(services)) {
    const query = getPlaceNameQuery(services, getCellPoint(entry));
    namedEntries.push({ ...entry, placeName: await getQueryClient(services).fetchQuery(query) });
  }
  await services.sharing.shareTextFile({
    name: `offing-logbook-${format(new Date(), 'yyyy-MM-dd')}.csv`,
    mimeType: 'text/csv',
    text: formatCsv(namedEntries),
  });
}
