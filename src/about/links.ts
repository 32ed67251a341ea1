export const NATIONAL_SERVICES = [
  { country: 'australia', name: 'Bureau of Meteorology', url: 'https://www.bom.gov.au/marine/' },
  {
    country: 'canada',
    name: 'Environment Canada',
    url: 'https://weather.gc.ca/marine/index_e.html',
  },
  { country: 'france', name: 'Météo-France', url: 'https://meteofrance.com/meteo-marine' },
  {
    country: 'ireland',
    name: 'Met Éireann',
    url: 'https://www.met.ie/forecasts/marine-inland-lakes/sea-area-forecast',
  },
  { country: 'newZealand', name: 'MetService', url: 'https://www.metservice.com/marine' },
  { country: 'portugal', name: 'IPMA', url: 'https://www.ipma.pt/en/maritima/costeira/' },
  { country: 'spain', name: 'AEMET', url: 'https://www.aemet.es/en/eltiempo/prediccion/maritima' },
  {
    country: 'unitedKingdom',
    name: 'Met Office',
    url: 'https://weather.metoffice.gov.uk/specialist-forecasts/coast-and-sea',
  },
  {
    country: 'unitedStates',
    name: 'National Weather Service',
    url: 'https://www.weather.gov/marine/',
  },
] as const;

/** `source` is the key of the credit's strings. */
export const DATA_CREDIT_GROUPS = [
  {
    group: 'ocean',
    credits: [
      { source: 'model', url: 'https://polar.ncep.noaa.gov/waves/' },
      { source: 'ndbc', url: 'https://www.ndbc.noaa.gov/' },
    ],
  },
  {
    group: 'map',
    credits: [
      { source: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { source: 'geoNames', url: 'https://www.geonames.org/' },
      { source: 'gshhg', url: 'https://www.soest.hawaii.edu/pwessel/gshhg/' },
      { source: 'naturalEarth', url: 'https://www.naturalearthdata.com/' },
    ],
  },
  {
    group: 'tides',
    credits: [
      { source: 'neaps', url: 'https://github.com/openwatersio/tide-database' },
      { source: 'noaaTides', url: 'https://tidesandcurrents.noaa.gov/' },
      { source: 'ticon', url: 'https://doi.org/10.17882/109129' },
      { source: 'kartverket', url: 'https://www.kartverket.no/en/api-and-data/terms-of-use' },
    ],
  },
] as const;

export const LIBRARIES = [
  {
    name: 'MapLibre GL JS',
    license: 'BSD-3-Clause',
    url: 'https://github.com/maplibre/maplibre-gl-js',
  },
  { name: 'PMTiles', license: 'BSD-3-Clause', url: 'https://github.com/protomaps/PMTiles' },
  { name: 'React Native', license: 'MIT', url: 'https://reactnative.dev/' },
  { name: 'Expo', license: 'MIT', url: 'https://github.com/expo/expo' },
  { name: 'TanStack Query', license: 'MIT', url: 'https://github.com/TanStack/query' },
  { name: 'D3', license: 'ISC', url: 'https://d3js.org/' },
  { name: 'Neaps tide predictor', license: 'MIT', url: 'https://github.com/openwatersio/neaps' },
  { name: 'SunCalc', license: 'BSD-2-Clause', url: 'https://github.com/mourner/suncalc' },
  { name: 'ecCodes', license: 'Apache-2.0', url: 'https://github.com/ecmwf/eccodes' },
] as const;
