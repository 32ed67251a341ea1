export const location = {
  denied: {
    title: 'Location is off for Offing',
    message: 'Offing uses your location to find the water around you. It is never stored or shown.',
  },
  servicesOff: {
    title: 'Location Services are off',
    message: 'Turn them on in your phone’s settings, then come back.',
  },
  timeout: {
    title: 'Couldn’t find your location',
    message: 'Move somewhere with a clear view of the sky and try again.',
  },
} as const;
