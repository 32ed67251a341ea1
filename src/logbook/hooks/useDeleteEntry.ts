import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';
import { getServerTime } from '@/reports/knownReportsStore';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';

import { deleteEntry } from '../deleteEntry';
import { getCurrentSyncState, type LogEntry } from '../logEntry';

/** Deletes an entry after the user confirms. */
export function useDeleteEntry(onDeleted?: () => void) {
  const { t } = useTranslation();
  const services = useServices();

  async function confirmAndDelete(entry: LogEntry) {
    const isOnMap = getCurrentSyncState(entry, new Date(getServerTime())) === 'posted';
    const isConfirmed = await services.confirm({
      title: t('logbook.delete.title'),
      message: t(isOnMap ? 'logbook.delete.postedMessage' : 'logbook.delete.message'),
      confirmLabel: t('logbook.delete.action'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    await deleteEntry(services, entry.id);
    playSuccessHaptic();
    onDeleted?.();
  }

  const { mutate, isError } = useMutation({
    mutationFn: confirmAndDelete,
    onError: playErrorHaptic,
  });
  return { requestDeletion: mutate, hasFailed: isError };
}
