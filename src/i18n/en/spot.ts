export const spot = {
  title: { off: 'Off {{name}}', near: 'Near {{name}}', unnamed: 'Spot' },
} as const;
