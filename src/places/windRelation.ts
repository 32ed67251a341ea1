import { getAngleBetween } from '@/geo/coordinates';

export type WindRelation = 'offshore' | 'onshore' | 'cross-shore';

/** Splits the half circle between onshore and offshore into three equal sectors. */
const SECTOR_DEGREES = 60;

/** `shoreFacing` points out to sea; `windDirection` is the bearing that the wind comes from. */
export function getWindRelation(shoreFacing: number, windDirection: number): WindRelation {
  const angle = getAngleBetween(shoreFacing, windDirection);
  if (angle < SECTOR_DEGREES) return 'onshore';
  return angle > 180 - SECTOR_DEGREES ? 'offshore' : 'cross-shore';
}
