import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/ui/Skeleton';

import { CARD_SIZE, toPoints } from '../cardLayout';
import { PreviewFrame } from './PreviewFrame';
import { ShareAction } from './ShareAction';

export function CardSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <PreviewFrame label={t('common.loading')}>
        <Skeleton height={toPoints(CARD_SIZE.heightPixels)} />
      </PreviewFrame>
      <ShareAction status="preparing" />
    </>
  );
}
