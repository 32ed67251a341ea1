import { useTranslation } from 'react-i18next';

import type { GridCell } from '@/api/types';
import { useNow } from '@/format/useNow';
import type { Coordinates } from '@/geo/coordinates';
import { useSpotTitle } from '@/places/hooks/useSpotTitle';
import { getTimeZone } from '@/places/timeZone';
import { useSpotForecast } from '@/spot/hooks/useSpotForecast';
import { LoadError } from '@/ui/LoadError';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';
import { findClosestStep } from '@/waves/modelTime';

import { frameSpot } from '../cardFraming';
import { useCardMap } from '../hooks/useCardMap';
import { useContentBuilder } from '../hooks/useContentBuilder';
import { useDataSource } from '../hooks/useDataSource';
import type { SpotShareParams } from '../shareSubject';
import { CardPreview } from './CardPreview';
import { CardSkeleton } from './CardSkeleton';
import { NothingToShare } from './NothingToShare';

interface SpotCardProps {
  title: string;
  point: Coordinates;
  cell: GridCell;
  cachedDataMessage: string | null;
}

function SpotCard({ title, point, cell, cachedDataMessage }: SpotCardProps) {
  const { buildSpotContent } = useContentBuilder();
  const isOpenWater = useOpenWaterLabel(point, cell) !== null;
  const dataSource = useDataSource('model');
  const map = useCardMap(frameSpot(cell), cell.validTime);
  return (
    <CardPreview
      content={buildSpotContent(title, cell, getTimeZone(point), isOpenWater)}
      dataSource={dataSource}
      map={map}
      cachedDataMessage={cachedDataMessage}
    />
  );
}

export function SpotShare({ point, name, time }: SpotShareParams) {
  const { t } = useTranslation();
  const now = useNow();
  const title = useSpotTitle(point, name);
  const { status, steps, cachedDataMessage, retry } = useSpotForecast(point, now);
  const cell = findClosestStep(steps, time ?? now.getTime());

  if (status === 'land' || status === 'noCoverage') {
    return <NothingToShare icon="waves" message={t('share.nothing.spot')} />;
  }
  if (status === 'unavailable') return <LoadError onRetry={retry} />;
  if (!cell || title === null) return <CardSkeleton />;
  return <SpotCard title={title} point={point} cell={cell} cachedDataMessage={cachedDataMessage} />;
}
