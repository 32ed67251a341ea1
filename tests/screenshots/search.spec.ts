import type { Subject } from '@/saved/subject';

import { expect, type App, type LaunchOptions } from '../e2e/support/app';
import { defineModalScreenshot } from './capture';

const SAVED: Subject[] = [
  { kind: 'spot', lat: 36.945, lon: -122.02, name: 'The Lane' },
  { kind: 'spot', lat: 37.76, lon: -122.53, name: 'Ocean Beach' },
  { kind: 'spot', lat: 39.6, lon: -9.1, name: 'Nazaré' },
  { kind: 'buoy', id: '46042', name: 'Monterey' },
  { kind: 'spot', lat: -37.03, lon: 174.66, name: 'Manukau Harbour by the Cornwallis wharf' },
  { kind: 'spot', lat: 31.5, lon: -135.08, name: 'North Pacific Ocean' },
];
const RECENT: Subject[] = [
  { kind: 'buoy', id: '46026', name: 'San Francisco' },
  { kind: 'spot', lat: 37.48, lon: -122.51, name: 'Off Half Moon Bay' },
  { kind: 'spot', lat: 40.2, lon: -150.31, name: 'North Pacific Ocean' },
];

async function launchWithSubjects(app: App, options?: LaunchOptions) {
  await app.page.addInitScript(
    (state) => localStorage.setItem('saved', JSON.stringify({ version: 1, state })),
    { saved: SAVED, recent: RECENT },
  );
  await app.launch('/search', options);
  await expect(app.page.getByRole('button', { name: /^The Lane/ })).toBeVisible();
}

async function launchWithForecasts(app: App) {
  await launchWithSubjects(app);
  await expect(app.page.getByText('Loading forecast…')).toHaveCount(0);
  await expect(app.page.getByText(/Open water/).first()).toBeVisible();
}

defineModalScreenshot('search-first-run', async (app) => {
  await app.launch('/search');
  await expect(app.page.getByText('Your spots at a glance')).toBeVisible();
});

defineModalScreenshot('search-saved', launchWithForecasts);

defineModalScreenshot('search-saved-editing', async (app) => {
  await launchWithSubjects(app);
  await app.getButton('Rename or remove saved spots').click();
});

defineModalScreenshot('search-saved-loading', async (app) => {
  await app.page.route(/api\/(forecast|buoys)/, () => {});
  await launchWithSubjects(app);
});

defineModalScreenshot('search-saved-offline', async (app) => {
  await launchWithForecasts(app);
  await app.setControls({ isOnline: false });
});

defineModalScreenshot('search-saved-unavailable', async (app) => {
  await launchWithSubjects(app, { controls: { isOnline: false } });
  await expect(app.page.getByText('Loading forecast…')).toHaveCount(0);
});

for (const [name, query, expectedText] of [
  ['search-results', 'monte', 'Places'],
  ['search-islands', 'canar', 'Islands · Spain'],
  ['search-saved-match', 'ocean b', 'Places'],
  ['search-coordinates', '36 57.1N 122 01.5W', 'Coordinates'],
  ['search-invalid-coordinates', '-122.03, 36.95', 'Check those coordinates'],
  ['search-no-results', 'Steamer Lane', 'No results for “Steamer Lane”'],
] as const) {
  defineModalScreenshot(name, async (app) => {
    await launchWithSubjects(app);
    await app.page.getByRole('searchbox').fill(query);
    await expect(app.page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}
