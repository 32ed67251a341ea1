import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { mapStore } from '@/map/mapStore';
import { useServices } from '@/platform/services';
import { knownReportsStore } from '@/reports/knownReportsStore';

import { syncLogbook } from '../sync/syncLogbook';

const SYNC_INTERVAL_MS = 30_000;

/** Synchronizes the Logbook periodically, on reconnect, on foreground and on a new server time. */
export function LogbookSync() {
  const services = useServices();
  const { isStartUpComplete } = useSnapshot(mapStore);
  const { serverOffsetMs } = useSnapshot(knownReportsStore.state);

  // The first run opens the database, which must not delay the first wave frame.
  useEffect(() => {
    if (isStartUpComplete) void syncLogbook(services);
  }, [services, isStartUpComplete, serverOffsetMs]);

  useEffect(() => {
    const sync = () => void syncLogbook(services);
    const timer = setInterval(sync, SYNC_INTERVAL_MS);
    const unsubscribeOnline = onlineManager.subscribe(sync);
    const unsubscribeFocus = focusManager.subscribe(sync);
    return () => {
      clearInterval(timer);
      unsubscribeOnline();
      unsubscribeFocus();
    };
  }, [services]);

  return null;
}
