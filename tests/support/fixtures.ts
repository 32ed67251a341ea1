import type { Buoy, BuoyObservation, Grid, GridCell, Report } from '@/api/types';

/** The time at which screen tests start. Jest runs in UTC. */
export const NOW = new Date('2027-02-20T14:04:00Z');

/** The valid time that lies `hourCount` hours after the current step. */
export function getValidTime(hourCount: number): string {
  return new Date(Date.parse('2027-02-20T14:00:00Z') + hourCount * 3_600_000)
    .toISOString()
    .replace('.000', '');
}

export function createGrid(validTime = getValidTime(0), overrides: Partial<Grid> = {}): Grid {
  const directory = `/textures/2027022006/${validTime.replace(/\D/g, '').slice(0, 10)}`;
  return {
    validTime,
    cycleTime: '2027-02-20T06:00:00Z',
    modelName: 'GFS-Wave',
    isSimulated: false,
    availableTimes: Array.from({ length: 13 }, (_, index) => getValidTime(index)),
    heightUrl: `${directory}/height.png`,
    windUrl: `${directory}/wind.png`,
    heightTexture: {
      columnCount: 1440,
      rowCount: 721,
      west: 0,
      north: 90,
      spacingDegrees: 0.25,
      scale: 0.1,
      offset: -0.1,
    },
    windTexture: {
      columnCount: 720,
      rowCount: 361,
      west: 0,
      north: 90,
      spacingDegrees: 0.5,
      scale: 0.5,
      offset: -64,
    },
    ...overrides,
  };
}

export function createCell(overrides: Partial<GridCell> = {}): GridCell {
  return {
    lat: 36.75,
    lon: -122,
    validTime: getValidTime(0),
    hs: 1.8,
    tp: 10,
    dir: 308,
    windSpeed: 2.1,
    windDir: 298,
    windGust: 3.6,
    partitions: [
      { height: 0.2, period: 14, direction: 208, kind: 'swell' },
      { height: 1.7, period: 10, direction: 299, kind: 'swell' },
    ],
    ...overrides,
  };
}

export function createObservation(overrides: Partial<BuoyObservation> = {}): BuoyObservation {
  return {
    buoyId: '46026',
    time: '2027-02-20T13:50:00Z',
    wvht: 2.3,
    dpd: 8,
    mwd: 302,
    wtmp: 16.1,
    atmp: 12.4,
    wspd: 10.8,
    wdir: 320,
    gst: 13.9,
    swh: 1.4,
    swp: 13,
    swd: 292.5,
    wwh: 1.8,
    wwp: 7,
    wwd: 315,
    ...overrides,
  };
}

export function createBuoy(overrides: Partial<Buoy> = {}): Buoy {
  return {
    id: '46026',
    name: 'San Francisco',
    lat: 37.754,
    lon: -122.839,
    lastObsTime: '2027-02-20T13:50:00Z',
    isStale: false,
    latestObservation: createObservation(),
    modelHs: 2,
    ...overrides,
  };
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    id: '5f0c1d7e-3b52-4c59-9d0a-6a1e8f2b7c41',
    cellLat: 36.9532,
    cellLon: -122.0271,
    createdAt: '2027-02-20T13:40:00Z',
    expiresAt: '2027-02-21T13:40:00Z',
    size: 'chest',
    surface: 'glassy',
    shape: 'walled',
    crowd: 'few',
    note: null,
    weather: {
      airTempC: 11,
      windSpeed: 2,
      windDir: 45,
      sky: 'clear',
      source: 'model',
      stationName: null,
      hs: 1.8,
      tp: 10,
      dir: 308,
    },
    ...overrides,
  };
}
