import type { BuoyHistory, BuoyObservation } from '@/api/types';

import { STALE_AFTER_MS } from './staleness';

export type ObservationField = Exclude<keyof BuoyObservation, 'buoyId' | 'time'>;

/** Returns `history`, extended by `observation` when that is newer than all of its rows. */
export function appendIfNewer(history: BuoyHistory, observation: BuoyObservation): BuoyHistory {
  const newestRow = history.observations.at(-1);
  if (newestRow && Date.parse(newestRow.time) >= Date.parse(observation.time)) return history;
  return { ...history, observations: [...history.observations, observation] };
}

/**
 * Summarizes rows, oldest first, by the rule of the API's `latestObservation`: each field's newest
 * value, unless it is over 3 hours older than the newest wave sample. Null without a wave sample.
 */
export function findLatestObservation(rows: readonly BuoyObservation[]): BuoyObservation | null {
  const waveRow = rows.findLast((row) => row.wvht !== null);
  if (!waveRow) return null;

  const startTime = Date.parse(waveRow.time) - STALE_AFTER_MS;
  const recentRows = rows.filter((row) => Date.parse(row.time) >= startTime);
  const findValue = (field: ObservationField) =>
    recentRows.findLast((row) => row[field] !== null)?.[field] ?? null;
  // The six split fields describe one spectrum, so they come from one row.
  const splitRow = recentRows.findLast((row) => row.swh !== null || row.wwh !== null) ?? waveRow;

  return {
    ...splitRow,
    time: waveRow.time,
    wvht: waveRow.wvht,
    dpd: findValue('dpd'),
    mwd: findValue('mwd'),
    wtmp: findValue('wtmp'),
    atmp: findValue('atmp'),
    wspd: findValue('wspd'),
    wdir: findValue('wdir'),
    gst: findValue('gst'),
  };
}
