export const nearYou = {
  title: 'Near You',
  locating: 'Finding your location…',
  sorting: 'Closest first',
  approximate: 'From your approximate location',
  waters: 'Waters',
  buoys: 'Buoys',
  distantBuoys: 'Distant buoys',
  noBuoyNearby: 'No buoy is near you.\nThe closest is {{distance}} away.',
  noModelData: 'No model data',
  farFromCoast: 'You’re far from the coast.\nThe closest water is {{distance}} away.',
  cachedHeights: {
    offline: 'Offline – wave heights are for {{time}}',
    server: 'Can’t refresh – wave heights are for {{time}}',
  },
  noHeights: {
    offline: 'Offline – wave heights need a connection',
    server: 'Couldn’t load wave heights',
  },
  watersError: 'Couldn’t list nearby waters',
  noBuoys: 'No buoys are reporting right now',
} as const;
