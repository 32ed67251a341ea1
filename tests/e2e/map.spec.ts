import { expect, test } from './support/app';

const HOUR_MS = 3_600_000;

test('acceptance check 1: a fresh install shows the wave layer and an hour within 1 h of now', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.waitForWaves();

  const header = await page.getByText(/^Valid \d\d:00 UTC$/).innerText();
  const shownHour = Number(header.slice(6, 8));
  const nearbyHours = [0, HOUR_MS].map((offset) => new Date(Date.now() + offset).getUTCHours());
  expect(nearbyHours).toContain(shownHour);
});

test('acceptance check 11: in airplane mode a relaunch shows the cached layer and the offline banner', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.waitForWaves();
  await app.setControls({ isOnline: false });

  await page.reload();

  await app.waitForWaves();
  await expect(page.getByText(/^Offline – showing data from .*\d:\d\d/)).toBeVisible();
});

test('the app contacts only its own server', async ({ app, page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await app.launch();
  await app.waitForWaves();
  await app.tapMapCenter();
  await expect(app.sheet.getByText('Wave height')).toBeVisible();

  // The map page's worker has a blob: URL, whose origin is the page's or opaque.
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([baseURL]);
});

test('start-up reads neither the places nor the tide stations', async ({ app, page }) => {
  const assetUrls: string[] = [];
  page.on('request', (request) => assetUrls.push(request.url()));

  await app.launch();
  await app.waitForWaves();

  expect(assetUrls.filter((url) => /\.(pmtiles|tsv)/.test(url))).toEqual([
    expect.stringContaining('basemap.pmtiles'),
  ]);
});

test('dragging the timeline draws a forecast hour', async ({ app, page }) => {
  await app.launch();
  await app.waitForWaves();
  await page.getByRole('switch', { name: 'Forecast timeline' }).click();
  const slider = page.getByRole('slider', { name: 'Forecast time' });
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + 9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText(/^Forecast · \w{3} /)).toBeVisible();
  await expect
    .poll(async () => (await app.getMapMessages('texturesDrawn')).length)
    .toBeGreaterThan(1);
});
