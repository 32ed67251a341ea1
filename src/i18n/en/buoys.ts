export const buoys = {
  stale: 'Stale',
  station: 'Buoy {{id}}',
  distanceAway: '{{distance}} away',
  nameAndDistance: '{{name}} buoy, {{distance}} away',
  waterNow: 'Water now',
  nearest: {
    title: 'Nearest buoy',
    titleWithDistance: 'Nearest buoy · {{distance}}',
    none: 'None within {{distance}}',
    unavailable: 'Couldn’t load buoys',
  },
  comparison: {
    higher: 'Buoy reads {{height}} higher than the model',
    lower: 'Buoy reads {{height}} lower than the model',
    agrees: 'Buoy and model agree',
  },
} as const;
