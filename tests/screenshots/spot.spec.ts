import { expect, type App } from '../e2e/support/app';
import { defineScreenshot } from './capture';

const SANTA_CRUZ = { lat: 36.93, lon: -122.03 };

async function openSpot(app: App, { lat, lon } = SANTA_CRUZ, name = '') {
  await app.launch(`/spot?lat=${lat}&lon=${lon}&name=${name}`, { camera: { lat, lon, zoom: 8 } });
  await app.waitForWaves();
}

async function openForecast(app: App, point = SANTA_CRUZ, name = '') {
  await openSpot(app, point, name);
  await expect(app.page.getByRole('slider', { name: 'Forecast hour' })).toBeAttached();
}

defineScreenshot('spot', (app) => openForecast(app));

defineScreenshot('spot-forecast', async (app) => {
  await openForecast(app);
  await app.expandSheet();
  await app.page.getByRole('radio', { name: /^Tomorrow/ }).click();
});

defineScreenshot('spot-details', async (app) => {
  await openForecast(app);
  await app.expandSheet();
  await app.sheet.getByRole('link', { name: /Official forecasts/ }).scrollIntoViewIfNeeded();
});

defineScreenshot('spot-other-time-zone', async (app) => {
  await openForecast(app, { lat: -37.05, lon: 174.7 }, 'Manukau Harbour, south of the airport');
  await app.expandSheet();
  await app.page
    .getByRole('radiogroup', { name: 'Forecast day' })
    .getByRole('radio')
    .last()
    .click();
});

defineScreenshot('spot-open-ocean', async (app) => {
  await openForecast(app, { lat: 47, lon: -160 });
  await app.expandSheet();
});

defineScreenshot('spot-loading', async (app) => {
  await app.page.route('**/api/forecast*', () => {});
  await openSpot(app);
});

defineScreenshot('spot-land', async (app) => {
  await openSpot(app, { lat: 37, lon: -122.03 });
  await expect(app.getButton('Show the nearest water')).toBeVisible();
});

defineScreenshot('spot-no-coverage', async (app) => {
  await openSpot(app, { lat: -1, lon: 33 });
  await expect(app.page.getByText('No wave forecast here')).toBeVisible();
});

defineScreenshot('spot-error', async (app) => {
  await app.page.route('**/api/{forecast,grid}*', (route) => route.abort());
  await app.launch(`/spot?lat=${SANTA_CRUZ.lat}&lon=${SANTA_CRUZ.lon}`);
  await expect(app.sheet.getByRole('button', { name: 'Try again' })).toBeVisible();
});

defineScreenshot('spot-offline-cached', async (app) => {
  await openForecast(app);
  await app.setControls({ isOnline: false });
});

defineScreenshot('spot-offline-map-values', async (app) => {
  await app.launch();
  await app.waitForWaves();
  await app.setControls({ isOnline: false });
  await app.tapMapCenter();
  await expect(app.page.getByText(/showing the map’s values/)).toBeVisible();
});
