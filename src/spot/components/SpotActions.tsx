import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ForecastSelection } from '@/forecast/hooks/useForecastSelection';
import { getSpotHref } from '@/map/sheetLinks';
import { SaveButton } from '@/saved/components/SaveButton';
import type { SpotSubject } from '@/saved/subject';
import { IconButton } from '@/ui/IconButton';

interface SpotActionsProps {
  subject: SpotSubject;
  /** Null without a forecast, which leaves nothing to share. */
  selection: ForecastSelection | null;
}

export function SpotActions({ subject, selection }: SpotActionsProps) {
  const { t } = useTranslation();

  function openShareSheet() {
    const time = selection?.isNow ? undefined : selection?.step.validTime;
    const params = { subject: 'spot', ...getSpotHref(subject, subject.name).params, time };
    router.push({ pathname: '/share/[subject]', params });
  }

  return (
    <>
      {selection && <IconButton icon="share" label={t('common.share')} onPress={openShareSheet} />}
      <SaveButton subject={subject} />
    </>
  );
}
