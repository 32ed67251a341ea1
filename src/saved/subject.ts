import { least } from 'd3-array';

import type { Buoy } from '@/api/types';
import { getDistanceMeters, type Coordinates } from '@/geo/coordinates';
import { getBuoyHref, getSpotHref, type DetailHref } from '@/map/sheetLinks';

export interface SpotSubject {
  kind: 'spot';
  lat: number;
  lon: number;
  name: string;
}

export interface BuoySubject {
  kind: 'buoy';
  id: string;
  name: string;
}

/** What can be saved or remembered as recent. */
export type Subject = SpotSubject | BuoySubject;

/** Two taps never hit the same point, so points closer than this are one spot. */
const SAME_SPOT_DISTANCE_METERS = 500;

function getSeparationMeters(first: Subject, second: Subject): number {
  if (first.kind === 'spot' && second.kind === 'spot') return getDistanceMeters(first, second);
  return getSubjectKey(first) === getSubjectKey(second) ? 0 : Infinity;
}

export function getSubjectKey(subject: Subject): string {
  return subject.kind === 'buoy' ? `buoy:${subject.id}` : `spot:${subject.lat},${subject.lon}`;
}

export function isSameSubject(first: Subject, second: Subject): boolean {
  return getSeparationMeters(first, second) <= SAME_SPOT_DISTANCE_METERS;
}

/** Returns the same buoy, or the nearest spot within `SAME_SPOT_DISTANCE_METERS`. */
export function findSubject(subjects: readonly Subject[], subject: Subject): Subject | undefined {
  return least(
    subjects.filter((candidate) => isSameSubject(candidate, subject)),
    (candidate) => getSeparationMeters(candidate, subject),
  );
}

/** A buoy's position comes from the buoy list, so it is undefined while the list lacks the buoy. */
export function findSubjectPoint(
  subject: Subject,
  buoys: readonly Buoy[] | undefined,
): Coordinates | undefined {
  return subject.kind === 'spot' ? subject : buoys?.find(({ id }) => id === subject.id);
}

export function getSubjectHref(subject: Subject): DetailHref {
  return subject.kind === 'spot' ? getSpotHref(subject, subject.name) : getBuoyHref(subject.id);
}
