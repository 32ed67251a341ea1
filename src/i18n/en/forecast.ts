export const forecast = {
  now: 'Now',
  returnToNow: 'Back to now',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dayAndHour: '{{day}}, {{hour}}',
  localTime: '{{time}} local',
  wind: 'Wind {{speed}} {{direction}}',
  timeDifference: {
    ahead: 'Local time, {{hours}} h ahead of you',
    behind: 'Local time, {{hours}} h behind you',
  },
  days: { label: 'Forecast day', summary: '{{day}}, waves up to {{height}}' },
  chart: {
    label: 'Forecast hour',
    value: '{{time}}, waves {{height}}, wind {{windSpeed}} from {{windDirection}}',
    waves: 'Waves, {{unit}}',
    wind: 'Wind and gusts, {{unit}}',
  },
} as const;
