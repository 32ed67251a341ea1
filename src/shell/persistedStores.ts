import { savedCameraStore } from '@/map/mapStore';
import { hiddenReportsStore } from '@/reports/hiddenReportsStore';
import { knownReportsStore } from '@/reports/knownReportsStore';
import { savedStore } from '@/saved/savedStore';
import { settingsStore } from '@/settings/settingsStore';

const PERSISTED_STORES = [
  savedCameraStore,
  knownReportsStore,
  hiddenReportsStore,
  savedStore,
  settingsStore,
];

/** A store that cannot be read runs on its defaults and leaves the stored document untouched. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(
    PERSISTED_STORES.map((store) =>
      store.load().catch((error: unknown) => console.warn('Reading a store failed', error)),
    ),
  );
}
