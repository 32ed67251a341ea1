import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { useNow } from '@/format/useNow';
import type { Coordinates } from '@/geo/coordinates';
import { memoizePerServices, useServices } from '@/platform/services';

import { predictTides, type TidePrediction } from '../tidePrediction';
import { createTideStations, type TideStation } from '../tideStations';

/** From the start of the UTC day: the 5-day forecast and the high and low that follow it. */
const PREDICTED_DAY_COUNT = 7.25;
/** The chart begins up to three hours before now. */
const LEAD_DAY_COUNT = 0.25;

const getTideStations = memoizePerServices(({ assets }) => createTideStations(assets));

export interface Tides {
  station: TideStation;
  distanceMeters: number;
  prediction: TidePrediction;
}

/** The coming week's tides, computed on the phone. The data is null without a station in 50 km. */
export function useTides(point: Coordinates, isEnabled: boolean) {
  const tideStations = getTideStations(useServices());
  const dayIndex = Math.floor(useNow().getTime() / millisecondsInDay);

  return useQuery({
    queryKey: ['tides', point.lat, point.lon, dayIndex],
    queryFn: async (): Promise<Tides | null> => {
      const nearest = await tideStations.findNearest(point);
      if (!nearest) return null;
      const start = new Date((dayIndex - LEAD_DAY_COUNT) * millisecondsInDay);
      const end = new Date((dayIndex + PREDICTED_DAY_COUNT) * millisecondsInDay);
      const { item: station, distanceMeters } = nearest;
      return { station, distanceMeters, prediction: predictTides(station, start, end) };
    },
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
