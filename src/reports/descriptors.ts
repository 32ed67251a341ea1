import type { TFunction } from 'i18next';

import type { Report } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';

/** What the reporter chose and typed. */
export type ReportContent = Pick<Report, 'size' | 'surface' | 'shape' | 'crowd' | 'note'>;

export const SIZES = [
  'flat',
  'ankle',
  'knee',
  'waist',
  'chest',
  'head',
  'overhead',
  'double-overhead',
] as const satisfies Report['size'][];

export const SURFACES = [
  'glassy',
  'textured',
  'choppy',
  'blown out',
] as const satisfies Report['surface'][];

export const SHAPES = [
  'hollow',
  'walled',
  'mushy',
  'closeouts',
] as const satisfies Report['shape'][];

export const CROWDS = ['empty', 'few', 'crowded', 'packed'] as const satisfies Report['crowd'][];

/** "Chest high, glassy". */
export function formatReportTitle(t: TFunction, { size, surface }: ReportContent): string {
  return t('reports.title', {
    size: t(`reports.sizeInTitle.${size}`),
    surface: t(`reports.surface.${surface}`).toLowerCase(),
  });
}

/** The centre of the blurred area. */
export function getCellPoint(report: Pick<Report, 'cellLat' | 'cellLon'>): Coordinates {
  return { lat: report.cellLat, lon: report.cellLon };
}
