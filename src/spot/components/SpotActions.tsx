import { router } from 'expo-router';

import { useSelection } from '@/forecast/components/SelectionProvider';
import { useFormatter } from '@/format/useFormatter';
import { getSpotHref } from '@/map/sheetLinks';
import { SaveButton } from '@/saved/components/SaveButton';
import type { SpotSubject } from '@/saved/subject';
import { IconButton } from '@/ui/IconButton';
import { useLatestRef } from '@/ui/useLatestRef';

interface SpotActionsProps {
  subject: SpotSubject;
  /** Share keeps its space while the forecast loads, so that the title does not wrap anew. */
  isLoading: boolean;
}

export function SpotActions({ subject, isLoading }: SpotActionsProps) {
  const selection = useSelection();
  const { t } = useFormatter();
  const canShare = selection !== null;
  const timeRef = useLatestRef(selection?.isNow ? undefined : selection?.step.validTime);

  function openShareSheet() {
    const time = timeRef.current;
    const params = { subject: 'spot', ...getSpotHref(subject, subject.name).params, time };
    router.push({ pathname: '/share/[subject]', params });
  }

  return (
    <>
      {(canShare || isLoading) && (
        <IconButton
          disabled={!canShare}
          icon="share"
          label={t('common.share')}
          onPress={openShareSheet}
        />
      )}
      <SaveButton subject={subject} />
    </>
  );
}
