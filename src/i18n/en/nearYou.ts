export const nearYou = {
  title: 'Near You',
  locating: 'Finding your location…',
  approximate: 'From your approximate location',
  waters: 'Waters',
  buoys: 'Buoys',
  noModelData: 'No model data',
  farInland: 'You’re a long way inland. These are the closest waters, starting {{distance}} away.',
  heightsUnavailable: 'Couldn’t load wave heights',
  heightsOffline: 'Offline – wave heights need a connection',
  watersError: 'Couldn’t list nearby waters',
  noBuoys: 'No buoys are reporting right now',
  noBuoysNearby: 'None within {{distance}}',
} as const;
