import { expect, type App } from '../e2e/support/app';
import { defineScreenshot } from './capture';

const BAY_AREA = { lat: 37.6, lon: -122.7, zoom: 8 };

async function openBuoy(app: App, id: string) {
  await app.launch(`/buoy/${id}`, { camera: BAY_AREA, controls: { hasPromptedForLocation: true } });
  await expect(app.sheet.getByRole('slider')).toBeVisible();
  await app.waitForWaves();
}

async function openSeries(app: App, id: string, name: string) {
  await openBuoy(app, id);
  await app.expandSheet();
  // A real click would scroll the sheet while it expands.
  await app.sheet.getByRole('radio', { name }).dispatchEvent('click');
}

defineScreenshot('buoy-half', (app) => openBuoy(app, '46026'));
defineScreenshot('buoy-wind', (app) => openSeries(app, '46026', 'Wind speed'));
defineScreenshot('buoy-temperature', (app) => openSeries(app, '46236', 'Water temperature'));
defineScreenshot('buoy-empty-series', (app) => openSeries(app, '44025', 'Wind speed'));
defineScreenshot('buoy-gap', (app) => openSeries(app, '46028', 'Wave period'));

defineScreenshot('buoy-scrubbed', async (app) => {
  await openSeries(app, '46026', 'Wave height');
  await app.sheet.getByRole('slider').click();
});

defineScreenshot('buoy-stale-offline', async (app) => {
  await openSeries(app, '46013', 'Wave height');
  await app.setControls({ isOnline: false });
});

defineScreenshot('buoy-loading', async (app) => {
  await app.page.route('**/api/buoys', () => {});
  await app.launch('/buoy/46026');
  await expect(app.sheet.getByText('Buoy 46026')).toBeVisible();
});

defineScreenshot('buoy-chart-error', async (app) => {
  await app.page.route('**/obs*', (route) => route.abort());
  await app.launch('/buoy/46026');
  await app.expandSheet();
  await expect(app.getButton('Try again')).toBeVisible();
});

defineScreenshot('buoy-unknown', async (app) => {
  await app.launch('/buoy/00000');
  await expect(app.getButton('Back to the map')).toBeVisible();
});
