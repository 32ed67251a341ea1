import type { Page } from '@playwright/test';

import type { Grid, GridCell } from '@/api/types';
import { getZonedHour } from '@/forecast/zonedTime';
import { getFirstLaunchCamera } from '@/map/camera';

import { expect, test, type App } from './support/app';

const TIME_ZONE = 'America/Los_Angeles';
const NEW_USER = { camera: getFirstLaunchCamera(-8) };
const INGEST_TIMEOUT_MS = 900_000;
const JOURNEY_TIMEOUT_MS = 300_000;

test.describe.configure({ timeout: INGEST_TIMEOUT_MS + JOURNEY_TIMEOUT_MS });

/**
 * Waits until the server has tomorrow's 07:00 step, which needs FORECAST_HORIZON_HOURS of 36 or
 * more, and until midnight cannot pass during the journey. Returns the step's time.
 */
async function waitForTomorrowMorning(page: Page): Promise<number> {
  const getMorningAfter = (time: number) => getZonedHour(time, TIME_ZONE, 7, 1);
  await expect(async () => {
    const morningTime = getMorningAfter(Date.now());
    expect(getMorningAfter(Date.now() + JOURNEY_TIMEOUT_MS)).toBe(morningTime);
    const grid: Grid = await (await page.request.get('/api/grid')).json();
    expect(grid.availableTimes.map(Date.parse)).toContain(morningTime);
  }).toPass({ timeout: INGEST_TIMEOUT_MS });
  return getMorningAfter(Date.now());
}

/** Two taps and typing. The field is not tapped, so it must have the focus already. */
async function searchForSantaCruz(app: App) {
  await app.getButton('Search').click();
  await expect(app.page.getByRole('searchbox')).toBeFocused();
  await app.page.keyboard.type('santa cruz');
  await app.getButton('Santa Cruz, California, United States').click();
}

test('a new user reaches tomorrow’s 07:00 in Santa Cruz in 4 taps', async ({ app, page }) => {
  const morningTime = await waitForTomorrowMorning(page);
  await app.launch('/', NEW_USER);
  const forecastResponse = page.waitForResponse('**/api/forecast?*');

  await searchForSantaCruz(app);
  await app.expandSheet();
  await app.sheet.getByRole('radio', { name: /^Tomorrow/ }).click();

  const { steps }: { steps: GridCell[] } = await (await forecastResponse).json();
  const step = steps.find(({ validTime }) => Date.parse(validTime) === morningTime)!;
  const [swell] = step.partitions;
  const windKnots = Math.round((step.windSpeed * 3600) / 1852);
  await expect(app.sheet.getByText(/^Tomorrow, (7 AM|07:00)$/).first()).toBeInViewport();
  await expect(app.sheet.getByLabel(`Wave height, ${step.hs.toFixed(1)} meters`)).toBeInViewport();
  await expect(app.sheet.getByLabel(new RegExp(`[Ww]ind, ${windKnots} knots`))).toBeInViewport();
  await expect(app.sheet.getByLabel(/^Tide, .* meters, (Rising|Falling)/)).toBeInViewport();
  const swellLabel = `${swell!.height.toFixed(1)} meters at ${swell!.period.toFixed(0)} seconds`;
  await expect(app.sheet.getByLabel(swellLabel).first()).toBeVisible();
});

for (const isOnline of [true, false]) {
  test(`a saved spot is 2 taps from launch, ${isOnline ? 'online' : 'offline'}`, async ({
    app,
    page,
  }) => {
    await waitForTomorrowMorning(page);
    await app.launch('/', NEW_USER);
    await searchForSantaCruz(app);
    await expect(app.sheet.getByLabel(/^Wave height/)).toBeVisible();
    await app.getButton('Save').click();
    await expect(app.getButton('Remove from saved')).toBeVisible();
    await app.setControls({ isOnline });
    await page.goto('/');

    await app.getButton('Search').click();
    await app.getButton(/^Santa Cruz, .* meters/).click();

    await expect(app.sheet.getByRole('heading', { name: 'Santa Cruz' })).toBeInViewport();
    await expect(app.sheet.getByLabel(/^Wave height, [\d.]+ meters, .*seconds/)).toBeInViewport();
    await expect(app.sheet.getByRole('radio', { name: /^Tomorrow/ })).toBeVisible();
    await expect(app.sheet.getByText(/^Offline/)).toHaveCount(isOnline ? 0 : 1);
  });
}
