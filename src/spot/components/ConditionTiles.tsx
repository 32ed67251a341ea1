import type { Surroundings } from '@/forecast/hooks/useSurroundings';
import { TideTile } from '@/tides/components/TideTile';
import { TileRow } from '@/ui/StatTile';

import { WindTile, type Wind } from './WindTile';

interface ConditionTilesProps {
  wind: Wind | null;
  surroundings: Surroundings;
  time: number;
}

export function ConditionTiles({ wind, surroundings, time }: ConditionTilesProps) {
  const { shoreFacing, tides, timeZone } = surroundings;
  return (
    <TileRow>
      {wind && <WindTile wind={wind} shoreFacing={shoreFacing} />}
      {tides && <TideTile tides={tides} time={time} timeZone={timeZone} />}
    </TileRow>
  );
}
