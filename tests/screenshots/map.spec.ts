import { millisecondsInHour } from 'date-fns/constants';

import { LOCATION_PRESETS } from '../../dev/preview/controls';
import { expect } from '../e2e/support/app';
import { defineScreenshot, disableWebGl } from './capture';

const PACIFIC = { lat: 30, lon: -145, zoom: 1.8 };
const ATLANTIC = { lat: 40, lon: -35, zoom: 1.8 };
const BAY_AREA = { lat: 37.25, lon: -122.5, zoom: 7.2 };

defineScreenshot('map-globe', async (app) => {
  await app.launch('/', { camera: PACIFIC, settings: { windLayer: true } });
  await app.waitForWaves();
});

defineScreenshot('map-coast-offline', async (app) => {
  await app.launch('/', { camera: BAY_AREA, settings: { windLayer: true } });
  await app.waitForWaves();
  await app.setControls({ isOnline: false });
});

defineScreenshot('map-timeline', async (app) => {
  await app.launch('/', { camera: ATLANTIC });
  await app.waitForWaves();
  await app.page.getByRole('switch', { name: 'Forecast timeline' }).click();
  await app.page.getByRole('slider', { name: 'Forecast time' }).click();
  await expect(app.page.getByText(/^Forecast ·/)).toBeVisible();
});

defineScreenshot('map-hour-unavailable', async (app) => {
  await app.page.route('**/api/grid?time=*', (route) => route.abort());
  await app.launch('/', { camera: ATLANTIC });
  await app.waitForWaves();
  await app.page.getByRole('switch', { name: 'Forecast timeline' }).click();
  await app.page.getByRole('slider', { name: 'Forecast time' }).click();
  await expect(app.page.getByText(/^This hour isn’t available/)).toBeVisible();
});

defineScreenshot('map-stale-reduced-motion', async (app) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.page.clock.setSystemTime(Date.now() + 30 * millisecondsInHour);
  await app.launch('/', { camera: BAY_AREA, settings: { windLayer: true } });
  await app.waitForWaves();
  await expect(app.page.getByText(/^No newer forecast/)).toBeVisible();
});

defineScreenshot('map-loading', async (app) => {
  await app.page.route('**/api/grid*', () => {});
  await app.launch('/', { camera: PACIFIC });
  await expect.poll(() => app.getMapMessages('cameraChanged')).not.toEqual([]);
});

defineScreenshot('map-first-launch-offline', async (app) => {
  await app.launch('/', { camera: PACIFIC, controls: { isOnline: false } });
  await expect(app.page.getByText(/^Offline/)).toBeVisible();
});

defineScreenshot('map-server-unreachable', async (app) => {
  await app.page.route('**/api/grid*', (route) => route.abort());
  await app.launch('/', { camera: PACIFIC });
  await expect(app.page.getByText(/^Can’t reach/)).toBeVisible();
});

defineScreenshot(
  'map-location-denied',
  async (app) => {
    await app.launch('/', { controls: { location: LOCATION_PRESETS.denied } });
    await app.waitForWaves();
  },
  async (app) => {
    await app.getButton('Show my area').click();
    await expect(app.getButton('Open settings')).toBeVisible();
  },
);

defineScreenshot('map-without-webgl', async (app) => {
  await disableWebGl(app);
  await app.launch();
  await expect(app.page.getByText('This phone can’t draw the map')).toBeVisible();
});

defineScreenshot('crash', async (app) => {
  await app.page.route(/map-page.*\.html/, (route) => route.abort());
  await app.launch();
  await expect(app.getButton('Try again')).toBeVisible();
});

defineScreenshot('link-not-found', async (app) => {
  await app.launch('/unknown');
  await app.waitForWaves();
});
