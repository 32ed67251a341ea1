export const search = {
  title: 'Search',
  placeholder: 'Town, buoy or coordinates',
  clear: 'Clear search',
  buoyKeyword: 'buoy',
  groups: { coordinates: 'Coordinates', places: 'Places', buoys: 'Buoys' },
  openCoordinates: 'Show the waves at this point',
  invitation: {
    title: 'Your spots at a glance',
    message: 'Tap the star on any spot or buoy to keep its next 5 days here, even offline.',
  },
  examples: {
    heading: 'Try searching for',
    town: { query: 'Nazaré', description: 'Any coastal town' },
    buoy: { query: '46026', description: 'A buoy’s name or station ID' },
    coordinates: { query: '21.67 N, 158.06 W', description: 'Latitude and longitude' },
  },
  noResults: {
    title: 'No results for “{{query}}”',
    message: 'Try the nearest coastal town. Or tap the water on the map, then save and name it.',
  },
  invalidCoordinates: {
    title: 'Check those coordinates',
    latitudeOutOfRange: 'Latitude comes first, and runs from 90° S to 90° N.',
    longitudeOutOfRange: 'Longitude runs from 180° W to 180° E.',
    minutesOrSecondsOutOfRange: 'Minutes and seconds must be less than 60.',
    conflictingDirections: 'Use N or S for one number and E or W for the other, without signs.',
  },
  placesUnavailable: 'Couldn’t load the list of towns',
  buoysUnavailable: 'Buoys will show up here once Offing can connect.',
  openFailed: 'Couldn’t open that place. Try again.',
} as const;
