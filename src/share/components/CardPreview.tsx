import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';

import { useServices } from '@/platform/services';
import { playErrorHaptic, playSelectionHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/Notice';

import { describeCard, type CardContent } from '../cardContent';
import { CARD_SIZE } from '../cardLayout';
import type { CardMap } from '../hooks/useCardMap';
import { PreviewFrame } from './PreviewFrame';
import { ShareAction } from './ShareAction';
import { ShareCard } from './ShareCard';

interface CardPreviewProps {
  content: CardContent;
  dataSource: string;
  map: CardMap;
  cachedDataMessage: string | null;
}

/** The card and the button that hands it to the system's share dialog. */
export function CardPreview({ content, dataSource, map, cachedDataMessage }: CardPreviewProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const cardRef = useRef<ViewInstance>(null);
  const [displayedImageUri, setDisplayedImageUri] = useState<string | null>(null);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (card: ViewInstance) => sharing.shareViewImage(card, CARD_SIZE),
    onError: playErrorHaptic,
  });

  function shareCard() {
    playSelectionHaptic();
    if (cardRef.current) mutate(cardRef.current);
  }

  // One notice at a time keeps the button on screen.
  function renderNotice() {
    if (isError) return <Notice icon="warning" color="error" text={t('share.failed')} />;
    if (cachedDataMessage) return <Notice icon="offline" text={cachedDataMessage} />;
    return (
      map.hasFailed && <Notice icon="map" color="secondaryText" text={t('share.mapMissing')} />
    );
  }

  const notice = renderNotice();
  const isComplete = map.hasFailed || map.imageUri === displayedImageUri;
  const readyStatus = isPending ? 'sharing' : 'ready';
  return (
    <>
      {notice}
      <PreviewFrame label={describeCard(t, content)} hasNotice={Boolean(notice)}>
        <ShareCard
          ref={cardRef}
          content={content}
          dataSource={dataSource}
          map={map}
          onMapDisplayed={() => setDisplayedImageUri(map.imageUri ?? null)}
        />
      </PreviewFrame>
      <ShareAction status={isComplete ? readyStatus : 'preparing'} onShare={shareCard} />
    </>
  );
}
