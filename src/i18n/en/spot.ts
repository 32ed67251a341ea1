export const spot = {
  title: { off: 'Off {{name}}', near: 'Near {{name}}', land: 'On land', unnamed: 'Spot' },
  land: {
    title: 'No wave data on land',
    message: 'Tap the water to see its waves, wind and tide.',
    showWater: 'Show the nearest water',
  },
  noCoverage: {
    title: 'No wave forecast here',
    message: 'The model leaves out most lakes, narrow inlets and sea ice. Try more open water.',
  },
  mapValues: {
    offline: 'Offline – showing the map’s values for {{time}}',
    server: 'No current forecast – showing the map’s values for {{time}}',
  },
  from: 'from',
  flat: 'Flat',
  heightOnly: 'Period and direction unavailable',
  wind: {
    titles: {
      offshore: 'Offshore wind',
      onshore: 'Onshore wind',
      'cross-shore': 'Cross-shore wind',
    },
    gusts: 'Gusts {{speed}}',
    offshore: 'Offshore',
    onshore: 'Onshore',
  },
  swell: {
    title: 'Swell',
    groundswell: 'Groundswell',
    windSea: 'Wind sea',
    localWind: 'Local wind',
    none: 'No distinct swell at this hour',
  },
  observations: 'Measured at sea',
  tide: {
    title: 'Tide',
    rising: 'Rising',
    falling: 'Falling',
    high: 'High',
    low: 'Low',
    next: '{{kind}} at {{time}}',
    station: '{{name}}, {{distance}} away. Heights above {{datum}}.',
    credit: 'Data: {{credit}}, via Neaps',
  },
  sun: {
    title: 'Daylight',
    firstLight: 'First light',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    polar: { day: 'The sun stays up all day', night: 'The sun stays down all day' },
  },
  footer: {
    noTides: 'No tide station within {{distance}}',
    modelPoint: 'Model point {{distance}} {{direction}}',
    valid: 'Valid {{day}} {{time}} UTC',
  },
} as const;
