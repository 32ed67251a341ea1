import { subHours } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import { getApiClient, toQueryCoordinates, unwrapResponse } from '@/api/client';
import { hasProblemCode } from '@/api/errors';
import type { WeatherStamp } from '@/api/types';
import type { Services } from '@/platform/services';
import { getCellPoint } from '@/reports/descriptors';

import type { LogEntry } from '../logEntry';
import { listUnstampedEntries } from '../readEntries';
import { saveWeather } from '../writeEntries';

const RETRY_WINDOW_HOURS = 24;
/** The server's limit for a published report's stamp. */
const MAX_STEP_OFFSET_MS = 3 * millisecondsInHour;

const EMPTY_STAMP: WeatherStamp = {
  source: 'model',
  stationName: null,
  airTempC: null,
  sky: null,
  windSpeed: null,
  windDir: null,
  hs: null,
  tp: null,
  dir: null,
};

/** Resolves to null when the server did not answer. */
async function fetchModelStamp(services: Services, entry: LogEntry): Promise<WeatherStamp | null> {
  const query = { ...toQueryCoordinates(getCellPoint(entry)), time: entry.createdAt };
  try {
    const { validTime, hs, tp, dir, windSpeed, windDir } = await unwrapResponse(
      getApiClient(services).GET('/cell', { params: { query } }),
    );
    const offsetMs = Math.abs(Date.parse(validTime) - Date.parse(entry.createdAt));
    if (offsetMs > MAX_STEP_OFFSET_MS) return EMPTY_STAMP;
    return { ...EMPTY_STAMP, hs, tp, dir, windSpeed, windDir };
  } catch (error) {
    return hasProblemCode(error, 'no_coverage') ? EMPTY_STAMP : null;
  }
}

/** Adds the model's values to private entries, also to those that were saved offline. */
export async function stampPrivateEntries(services: Services): Promise<void> {
  const since = subHours(new Date(), RETRY_WINDOW_HOURS);
  for (const entry of await listUnstampedEntries(services, since)) {
    const weather = await fetchModelStamp(services, entry);
    if (weather) await saveWeather(services, entry.id, weather);
  }
}
