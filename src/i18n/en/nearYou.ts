export const nearYou = {
  title: 'Near You',
  locating: 'Finding your location…',
  sorting: 'Closest first',
  approximate: 'From your approximate location',
  waters: 'Waters',
  buoys: 'Buoys',
  noModelData: 'No model data',
  farFromCoast: 'You’re far from the coast. The closest water is {{distance}} away.',
  heightsUnavailable: 'Couldn’t load wave heights',
  heightsOffline: 'Offline – wave heights need a connection',
  watersError: 'Couldn’t list nearby waters',
  noBuoys: 'No buoys are reporting right now',
} as const;
