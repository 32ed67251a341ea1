export const settings = {
  title: 'Settings',
  units: { heading: 'Units', label: 'Measurements', metric: 'Metric', imperial: 'Imperial' },
  windUnit: {
    label: 'Wind speed',
    knots: 'Knots',
    milesPerHour: 'Miles per hour',
    kilometersPerHour: 'Kilometers per hour',
    metersPerSecond: 'Meters per second',
  },
  display: 'Display',
  appearance: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  windLayer: { title: 'Wind flow', description: 'Show the wind moving over the water' },
  showHiddenReports_one: 'Show 1 hidden report',
  showHiddenReports_other: 'Show {{count}} hidden reports',
} as const;
