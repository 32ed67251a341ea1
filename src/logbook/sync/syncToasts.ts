import { openFromMap } from '@/home/openFromMap';
import { i18n } from '@/i18n/i18n';
import { getReverifyHref } from '@/reports/reportLinks';
import { showToast } from '@/ui/toastStore';

export function showPostedToast(): void {
  showToast({ icon: 'check', text: i18n.t('reports.toast.posted') });
}

export function showFailedToast(entryId: string): void {
  showToast({
    icon: 'warning',
    text: i18n.t('reports.toast.failed'),
    action: {
      label: i18n.t('reports.detail.reverify'),
      onPress: () => openFromMap(getReverifyHref(entryId)),
    },
  });
}
