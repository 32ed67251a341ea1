import { expect, type App } from '../e2e/support/app';
import { createBuoy, createObservation } from '../support/fixtures';
import { defineScreenshot } from './capture';

const SPOT_PATH = '/share/spot?lat=36.93&lon=-122.05';
const BUOY_PATH = '/share/buoy?id=46042';
const PACIFIC = { lat: 30, lon: -145, zoom: 1.2 };

async function waitForCard(app: App) {
  await expect(app.getButton('Share')).toBeEnabled({ timeout: 90_000 });
}

/** The page encodes its snapshot as a JPEG, and the preview its capture as a PNG. */
function failCanvasEncoding(app: App, failingType: string) {
  return app.page.addInitScript((mimeType) => {
    const { toDataURL } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toDataURL = function (type, quality) {
      if (type === mimeType) throw new Error(`Cannot encode ${type}`);
      return toDataURL.call(this, type, quality);
    };
  }, failingType);
}

defineScreenshot('share-spot', async (app) => {
  await app.launch(SPOT_PATH);
  await waitForCard(app);
});

defineScreenshot('share-buoy-offline', async (app) => {
  await app.launch(BUOY_PATH);
  await waitForCard(app);
  await app.setControls({ isOnline: false });
});

defineScreenshot('share-map', async (app) => {
  await app.launch('/share/map', { camera: PACIFIC });
  await waitForCard(app);
});

defineScreenshot('share-long-name-missing-values-no-map', async (app) => {
  const buoy = createBuoy({
    id: '46042',
    name: 'Southeast Papa Offshore Approach, 600 NM West of the Columbia River Bar',
    latestObservation: createObservation({ wvht: 11.4, mwd: null, wtmp: null }),
  });
  await app.page.route('**/api/buoys', (route) => route.fulfill({ json: { buoys: [buoy] } }));
  await failCanvasEncoding(app, 'image/jpeg');
  await app.launch(BUOY_PATH);
  await waitForCard(app);
});

defineScreenshot('share-loading', async (app) => {
  await app.page.route('**/api/forecast*', () => {});
  await app.launch(SPOT_PATH);
  await expect(app.getButton('Preparing the card…')).toBeVisible();
});

defineScreenshot('share-no-data', async (app) => {
  await app.launch('/share/spot?lat=39.5&lon=-117');
  await expect(app.page.getByText('Nothing to share here')).toBeVisible();
});

defineScreenshot('share-map-failed', async (app) => {
  await failCanvasEncoding(app, 'image/jpeg');
  await app.launch('/share/map');
  await expect(app.getButton('Try again')).toBeVisible({ timeout: 90_000 });
});

defineScreenshot('share-failed', async (app) => {
  await failCanvasEncoding(app, 'image/png');
  await app.launch(BUOY_PATH);
  await waitForCard(app);
  await app.getButton('Share').click();
  await expect(app.page.getByText(/^Sharing didn’t work/)).toBeVisible();
});
