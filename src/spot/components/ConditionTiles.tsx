import type { Surroundings } from '@/forecast/hooks/useSurroundings';
import { useFormatter } from '@/format/useFormatter';
import { TideTile } from '@/tides/components/TideTile';
import { StatTile, TileRow } from '@/ui/StatTile';

import { WindTile, type Wind } from './WindTile';

interface ConditionTilesProps {
  wind: Wind | null;
  surroundings: Surroundings;
  time: number;
}

export function ConditionTiles({ wind, surroundings, time }: ConditionTilesProps) {
  const { t, formatWindSpeed } = useFormatter();
  const { shoreFacing, tides, timeZone } = surroundings;

  // Without a tide tile, the gusts take its half of the row.
  if (!tides && wind?.gust !== undefined) {
    const { gust, ...meanWind } = wind;
    return (
      <TileRow>
        <WindTile wind={meanWind} shoreFacing={shoreFacing} />
        <StatTile title={t('spot.wind.gustsTitle')} quantity={formatWindSpeed(gust)} />
      </TileRow>
    );
  }
  return (
    <TileRow>
      {wind && <WindTile wind={wind} shoreFacing={shoreFacing} />}
      {tides && <TideTile tides={tides} time={time} timeZone={timeZone} />}
    </TileRow>
  );
}
