export const waves = {
  waveHeight: 'Wave height',
  wind: 'Wind',
  from: 'from {{direction}}',
  heightAtPeriod: '{{height}} at {{period}}',
  periodFromDirection: '{{period}} from {{direction}}',
  openWater: 'Open water, {{distance}} {{direction}}',
} as const;
