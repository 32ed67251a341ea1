import AsyncStorage from '@react-native-async-storage/async-storage';

import type { BuoySubject, SpotSubject, Subject } from '@/saved/subject';

/** Within 15 km of the fixture's model cell. */
export const CANYON: SpotSubject = { kind: 'spot', lat: 36.8, lon: -122.02, name: 'Canyon' };
/** At the shore, 22 km north of the fixture's model cell. */
export const THE_LANE: SpotSubject = { kind: 'spot', lat: 36.945, lon: -122.02, name: 'The Lane' };
export const BUOY: BuoySubject = { kind: 'buoy', id: '46026', name: 'San Francisco' };

/** Writes the stored document that the next launch reads. */
export function storeSubjects(saved: Subject[], recent: Subject[] = []): Promise<void> {
  return AsyncStorage.setItem('saved', JSON.stringify({ version: 1, state: { saved, recent } }));
}
