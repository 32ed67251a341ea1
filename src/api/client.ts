import createClient from 'openapi-fetch';

import { roundCoordinates, type Coordinates } from '@/geo/coordinates';
import { memoizePerServices, type Services } from '@/platform/services';

import { ApiError } from './errors';
import type { paths } from './schema.generated';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects when the server has not answered within the timeout. */
export function fetchWithTimeout(services: Services, request: Request): Promise<Response> {
  return services.fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

export const getApiClient = memoizePerServices((services) =>
  createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: (request) => fetchWithTimeout(services, request),
  }),
);

/** Resolves to the body of a successful call and rejects with an ApiError otherwise. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: Problem; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}

/** Coordinates in a URL have 2 decimals (about 1 km), so that no URL holds an exact position. */
export function toQueryCoordinates(point: Coordinates): Coordinates {
  return roundCoordinates(point, 2);
}
