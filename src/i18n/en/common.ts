export const common = {
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  loading: 'Loading',
  share: 'Share',
  backToMap: 'Back to the map',
  openSettings: 'Open settings',
  disclaimer: 'Recreation only – not for navigation',
  officialForecasts: 'Official forecasts',
  loadError: {
    offlineTitle: 'You’re offline',
    offlineMessage: 'This will load as soon as you’re back online.',
    serverTitle: 'Can’t reach Offing',
    serverMessage: 'Check your connection and try again.',
  },
  cachedData: {
    offline: 'Offline – showing data from {{time}}',
    server: 'Can’t refresh – showing data from {{time}}',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your logbook and saved spots are safe.',
  },
  notFound: {
    heading: 'Not found',
    title: 'This link doesn’t lead anywhere',
    message: 'It may be incomplete, or from a newer version of Offing.',
  },
} as const;
