import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { useMapSample } from '@/map/hooks/useMapSample';
import { getSpotHref } from '@/map/sheetLinks';
import type { Water } from '@/places/nearestWaters';
import { useServices } from '@/platform/services';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';
import { HeightBadge, HeightBadgeSkeleton } from '@/waves/components/HeightBadge';
import { useOpenWaterLabel } from '@/waves/hooks/useOpenWaterLabel';
import { getCellQuery } from '@/waves/pointQueries';

import { openNearby } from '../openNearby';

export function WaterRow({ water, distanceMeters }: { water: Water; distanceMeters: number }) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDistance, formatHeight, formatPeriod } = useFormatter();
  const { data, isPending, isError } = useQuery(getCellQuery(useServices(), water));
  const { sample } = useMapSample(water);
  // Without the server, the height comes from the map's cached layer, whose hour WaterList names.
  const cell = isError ? undefined : data;
  const heightMeters = (isError ? sample?.hs : cell?.hs) ?? null;
  const openWaterLabel = useOpenWaterLabel(water, isError ? sample?.point : cell);
  const { name } = water;
  const distance = formatDistance(distanceMeters);

  function describeWaves(form: keyof Phrase): string | null {
    if (cell === null) return t('nearYou.noModelData');
    if (!cell || cell.tp === null || cell.dir === null) return null;
    return t('waves.periodFromDirection', {
      period: formatPeriod(cell.tp)[form],
      direction: formatCompassPoint(cell.dir)[form],
    });
  }

  const summary = [distance.text, describeWaves('text')].filter(Boolean).join(' · ');
  const spokenHeight = isPending ? t('common.loading') : formatHeight(heightMeters).spoken;
  return (
    <ListRow
      leading={<IconBadge icon="waves" />}
      title={name}
      subtitle={summary}
      note={openWaterLabel?.text}
      label={[name, spokenHeight, openWaterLabel?.spoken, describeWaves('spoken'), distance.spoken]
        .filter(Boolean)
        .join(', ')}
      trailing={isPending ? <HeightBadgeSkeleton /> : <HeightBadge meters={heightMeters} />}
      onPress={() => openNearby(water, getSpotHref(water, name))}
    />
  );
}
