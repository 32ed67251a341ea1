import { useSnapshot } from 'valtio';

import { useNow } from '@/format/useNow';

import { knownReportsStore } from '../knownReportsStore';

/** The server's current time, by which reports age and expire whatever the phone's clock says. */
export function useServerNow(): Date {
  const { serverOffsetMs } = useSnapshot(knownReportsStore.state);
  return new Date(useNow().getTime() + serverOffsetMs);
}
