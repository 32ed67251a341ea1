import { LOCATION_PRESETS } from '../../dev/preview/controls';
import { expect, type App } from '../e2e/support/app';
import { defineScreenshot } from './capture';

async function openNearYou(app: App, preset: keyof typeof LOCATION_PRESETS, expectedText: RegExp) {
  await app.launch('/near-you', { controls: { location: LOCATION_PRESETS[preset] } });
  await expect(app.sheet.getByText(expectedText).first()).toBeVisible();
}

defineScreenshot('near-you-list', (app) => openNearYou(app, 'beach', / s from /));
defineScreenshot('near-you-far-inland', (app) =>
  openNearYou(app, 'farInland', /far from the coast/),
);
defineScreenshot('near-you-no-buoy-nearby', async (app) => {
  const fix = { lat: -8.816, lon: 115.088, accuracyMeters: 8, isMocked: false };
  await app.launch('/near-you', { controls: { location: { ...LOCATION_PRESETS.beach, fix } } });
  await expect(app.sheet.getByText(/ s from /).first()).toBeVisible();
  await expect(app.sheet.getByText(/^No buoy is near you/)).toBeVisible();
});
defineScreenshot('near-you-locating', (app) => openNearYou(app, 'noFix', /^Finding your location/));
defineScreenshot('near-you-timeout', (app) => openNearYou(app, 'noFix', /^Couldn’t find/));
defineScreenshot('near-you-denied', (app) => openNearYou(app, 'denied', /^Open settings$/));
defineScreenshot('near-you-services-off', (app) =>
  openNearYou(app, 'servicesOff', /^Location Services/),
);

defineScreenshot('near-you-offline', async (app) => {
  await app.launch();
  await app.waitForWaves();
  await app.setControls({ isOnline: false });
  await app.getButton('Near You').click();
  await expect(app.sheet.getByText(/wave heights are for/)).toBeVisible();
});
