import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';

/** Asks before the close button, a swipe down or Android's back button discards typed text. */
export function useDiscardPrompt(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const { confirm } = useServices();
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasUnsavedText && !isDiscarded, async ({ repeat }) => {
    const isConfirmed = await confirm({
      title: t('reports.form.discard.title'),
      message: t('reports.form.discard.message'),
      confirmLabel: t('reports.form.discard.confirm'),
      cancelLabel: t('reports.form.discard.cancel'),
    });
    if (!isConfirmed) return;
    setIsDiscarded(true);
    repeat();
  });
}
