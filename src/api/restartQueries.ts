import type { QueryKey } from '@tanstack/react-query';

import type { Services } from '@/platform/services';

import { getQueryClient } from './queryClient';

/** Refetches after a write. Invalidation alone lets a first fetch finish with data from before it. */
export async function restartQueries(services: Services, queryKey: QueryKey): Promise<void> {
  const queryClient = getQueryClient(services);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
