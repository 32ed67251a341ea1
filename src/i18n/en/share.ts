export const share = {
  privacyNote: 'Your location is never on the card.',
  preparing: 'Preparing the card…',
  mapMissing: 'The map couldn’t be drawn, so the card goes without it.',
  failed: 'Sharing didn’t work. Try again.',
  nothing: {
    title: 'Nothing to share here',
    spot: 'There’s no wave data for this spot. Pick one on open water.',
    buoy: 'This buoy isn’t reporting waves. Pick another one on the map.',
  },
  mapFailed: {
    title: 'The map couldn’t be drawn',
    message: 'Try again, or share a spot or a buoy instead.',
  },
  card: {
    label: 'Share card: {{summary}}',
    appName: 'Offing',
    mapTitle: 'Wave map',
    valid: 'Valid {{time}} UTC',
    observed: 'Buoy {{id}} · Observed {{time}} UTC',
    openWaterHeight: 'Open-water waves',
    period: 'Period',
    water: 'Water',
    modelSource: 'NOAA {{model}}',
    buoySource: 'NOAA NDBC',
    unknownSource: 'NOAA',
    credit: '{{source}} · Not for navigation',
  },
} as const;
