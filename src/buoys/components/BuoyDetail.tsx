import { useTranslation } from 'react-i18next';

import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { useFormatter } from '@/format/useFormatter';
import { getDistanceMeters } from '@/geo/coordinates';
import { useMapSelection } from '@/map/hooks/useMapSelection';
import { getTimeZone } from '@/places/timeZone';
import { useRecordRecent } from '@/saved/hooks/useRecordRecent';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SheetSubtitle } from '@/ui/SheetHeader';
import { StateMessage } from '@/ui/StateMessage';
import { useBackToMapAction } from '@/ui/useBackToMapAction';

import { useBuoyDetail } from '../hooks/useBuoyDetail';
import { useGrantedFix } from '../hooks/useGrantedFix';
import { BuoyActions } from './BuoyActions';
import { BuoyDetailSkeleton } from './BuoyDetailSkeleton';
import { HistoryCard } from './HistoryCard';
import { ObservationAge } from './ObservationAge';
import { ObservationTiles } from './ObservationTiles';
import { ObservedSwell } from './ObservedSwell';

/** `id` is the station id in upper case. */
export function BuoyDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const backToMap = useBackToMapAction();
  const { formatDistance } = useFormatter();
  const { buoy, history, listQuery, historyQuery } = useBuoyDetail(id);
  const cachedDataMessage = useCachedDataMessage(history ? historyQuery : listQuery);
  const fix = useGrantedFix();
  useMapSelection(buoy ? { kind: 'buoy', id } : null, buoy ?? null);
  useRecordRecent(buoy ? { kind: 'buoy', id, name: buoy.name } : null);
  const station = t('buoys.station', { id });

  if (!buoy && (listQuery.isPending || listQuery.isFetching)) {
    return (
      <Sheet title={null} subtitle={station}>
        <BuoyDetailSkeleton />
      </Sheet>
    );
  }

  if (!buoy) {
    return (
      <Sheet title={station}>
        {listQuery.isError ? (
          <LoadError onRetry={() => void listQuery.refetch()} />
        ) : (
          <StateMessage
            icon="buoy"
            title={t('buoys.detail.unknownTitle')}
            message={t('buoys.detail.unknownMessage')}
            action={backToMap}
          />
        )}
      </Sheet>
    );
  }

  const timeZone = getTimeZone(buoy);
  const distance = fix && formatDistance(getDistanceMeters(fix, buoy));
  const subtitle = distance ? (
    <SheetSubtitle
      text={`${station} · ${t('buoys.distanceAway', { distance: distance.text })}`}
      label={`${station}, ${t('buoys.distanceAway', { distance: distance.spoken })}`}
    />
  ) : (
    station
  );
  return (
    <Sheet title={buoy.name} subtitle={subtitle} actions={<BuoyActions buoy={buoy} />}>
      {cachedDataMessage && <Notice icon="offline" text={cachedDataMessage} />}
      <ObservationAge buoy={buoy} timeZone={timeZone} />
      <ObservationTiles observation={buoy.latestObservation} />
      <HistoryCard
        key={id}
        history={history}
        timeZone={timeZone}
        isError={historyQuery.isError}
        onRetry={() => void historyQuery.refetch()}
      />
      <ObservedSwell observation={buoy.latestObservation} />
    </Sheet>
  );
}
