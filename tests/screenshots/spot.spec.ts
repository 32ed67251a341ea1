import type { Locator } from '@playwright/test';
import { millisecondsInHour } from 'date-fns/constants';

import type { GridCell } from '@/api/types';

import { expect, type App } from '../e2e/support/app';
import { defineScreenshot } from './capture';

const SANTA_CRUZ = { lat: 36.93, lon: -122.03 };
/** Leaves less than a day of the 120-hour forecast. */
const STALE_FORECAST_AGE_MS = 104 * millisecondsInHour;

async function openSpot(app: App, { lat, lon } = SANTA_CRUZ, name = '') {
  await app.launch(`/spot?lat=${lat}&lon=${lon}&name=${name}`, { camera: { lat, lon, zoom: 8 } });
  await app.waitForWaves();
}

async function openForecast(app: App, point = SANTA_CRUZ, name = '') {
  await openSpot(app, point, name);
  await expect(app.page.getByRole('slider', { name: 'Forecast hour' })).toBeAttached();
}

async function openExpandedForecast(app: App) {
  await openForecast(app);
  await app.expandSheet();
}

async function openTomorrow(app: App) {
  await openExpandedForecast(app);
  // `click` can scroll the sheet while it is still expanding.
  await app.page.getByRole('radio', { name: /^Tomorrow/ }).dispatchEvent('click');
}

function editForecast(app: App, editSteps: (steps: GridCell[]) => GridCell[]) {
  return app.page.route('**/api/forecast*', async (route) => {
    const { steps } = await (await route.fetch()).json();
    await route.fulfill({ json: { steps: editSteps(steps) } });
  });
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function scrollToChart(app: App) {
  return scrollToTop(app.page.getByRole('radiogroup', { name: 'Forecast day' }).locator('..'));
}

defineScreenshot('spot', (app) => openForecast(app));

defineScreenshot('spot-forecast', openTomorrow);

defineScreenshot('spot-chart', openTomorrow, scrollToChart);

defineScreenshot('spot-swell', openExpandedForecast, (app) =>
  scrollToTop(app.sheet.getByRole('heading', { name: 'Swell' })),
);

defineScreenshot('spot-details', openExpandedForecast, (app) =>
  scrollToTop(app.sheet.getByRole('link', { name: /Official forecasts/ })),
);

defineScreenshot('spot-missing-values', async (app) => {
  await editForecast(app, (steps) =>
    steps.map((step) => ({ ...step, hs: 0, tp: null, dir: null, windGust: null, partitions: [] })),
  );
  await openExpandedForecast(app);
});

defineScreenshot('spot-storm', async (app) => {
  await editForecast(app, (steps) =>
    steps.map((step) => ({ ...step, hs: 9 + step.hs, tp: 18, windSpeed: 28, windGust: 55 })),
  );
  await openTomorrow(app);
});

defineScreenshot('spot-stale-forecast', async (app) => {
  await openForecast(app);
  await app.page.route('**/api/forecast*', (route) => route.fulfill({ status: 503 }));
  await app.page.clock.setSystemTime(Date.now() + STALE_FORECAST_AGE_MS);
  await app.page.reload();
  await app.expandSheet();
  await expect(app.sheet.getByRole('alert')).toContainText('Can’t refresh');
});

defineScreenshot('spot-other-time-zone', async (app) => {
  await openForecast(app, { lat: -37.05, lon: 174.7 }, 'Manukau Harbour, south of the airport');
  await app.expandSheet();
  await app.page
    .getByRole('radiogroup', { name: 'Forecast day' })
    .getByRole('radio')
    .last()
    .dispatchEvent('click');
});

defineScreenshot('spot-open-ocean', async (app) => {
  await openForecast(app, { lat: 47, lon: -160 });
  await app.expandSheet();
});

defineScreenshot('spot-loading', async (app) => {
  await app.page.route('**/api/forecast*', () => {});
  await openSpot(app);
  await app.expandSheet();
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
