import { expect, test } from './support/app';

test('acceptance check 2: a tap on open ocean lists height, period, direction, wind and a partition', async ({
  app,
}) => {
  await app.launch('/', { camera: { lat: 40, lon: -145, zoom: 5 } });
  await app.waitForWaves();

  await app.tapMapCenter();

  await expect(app.sheet.getByLabel(/^Wave height, /)).toHaveText(
    /\d\.\d m\d+ s from [NESW]+ \d+°/,
  );
  await expect(app.sheet.getByLabel(/^Wind, /)).toHaveText(/\d+ knfrom [NESW]+ \d+°/);
  await expect(app.sheet.getByLabel(/^(Groundswell|Wind sea), /).first()).toHaveText(
    /\d\.\d m at \d+ s/,
  );
});

test('acceptance check 3: a tap on land says that there is no wave data', async ({ app }) => {
  await app.launch('/', { camera: { lat: 39, lon: -105, zoom: 5 } });
  await app.waitForWaves();

  await app.tapMapCenter();

  await expect(app.sheet.getByText('No wave data on land')).toBeVisible();
});

test('dragging along the chart selects a later hour', async ({ app, page }) => {
  await app.launch('/spot?lat=36.93&lon=-122.03');
  await app.expandSheet();
  const chart = page.getByRole('slider', { name: 'Forecast hour' });
  await chart.hover({ position: { x: 5, y: 60 } });

  await page.mouse.down();
  await chart.hover({ position: { x: 100, y: 60 } });
  await chart.hover({ position: { x: 320, y: 60 } });
  await page.mouse.up();

  await expect(app.getButton('Back to now')).toBeVisible();
});
