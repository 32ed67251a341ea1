import type { Report } from '@/api/types';

import { LOCATION_PRESETS, type SimulatedLocation } from '../../dev/preview/controls';
import { expect, type App } from '../e2e/support/app';
import { fillReport, getLogbookRows, postReport } from '../e2e/support/reports';
import { defineModalScreenshot, defineScreenshot } from './capture';

const SANTA_CRUZ = { lat: 36.93, lon: -121.97, zoom: 10 };
const DAY_MS = 86_400_000;

async function openSampleGroup(app: App) {
  const response = await app.page.request.get('/api/reports?bbox=-122,36,-121,37');
  const ids = (await response.json()).reports.map(({ id }: Report) => id);
  await app.launch(`/report/${ids[0]}?group=${ids}`, { camera: SANTA_CRUZ });
  await expect(app.sheet.getByText(/^Near /)).toBeVisible();
  await app.waitForWaves();
}

async function saveOffline(app: App, size: string, surface: string) {
  await app.setControls({ isOnline: false });
  await fillReport(app, size, surface);
  await app.getButton('Submit').click();
  await expect(app.page.getByText('New Report')).toBeHidden();
}

/** Opens a Logbook with one entry in each sync state. */
async function openFullLogbook(app: App) {
  await app.page.clock.setSystemTime(Date.now() - 40 * DAY_MS);
  await app.launch();
  await postReport(app, 'Double overhead', 'Blown out');
  await app.advanceServerClock(25 * 3600);

  await app.page.clock.setSystemTime(Date.now() - 2 * DAY_MS);
  await saveOffline(app, 'Knee', 'Choppy');
  await app.page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await app.setControls({ isOnline: true });

  await fillReport(app, 'Overhead', 'Textured');
  await app.page.getByRole('switch', { name: 'Only in my logbook' }).click();
  await app.getButton('Save to logbook').click();
  await postReport(app);
  await saveOffline(app, 'Waist', 'Textured');
  await app.getButton('Logbook').click();
  await expect(getLogbookRows(app)).toHaveCount(5);
}

defineModalScreenshot('new-report', async (app) => {
  await app.launch();
  await fillReport(app);
  await app.page.getByRole('radio', { name: 'Walled' }).click();
  await expect(app.page.getByText(/^Location found/)).toBeVisible();
});

defineModalScreenshot('new-report-refused', async (app) => {
  await app.launch('/', { controls: { location: LOCATION_PRESETS.inland } });
  await fillReport(app, 'Double overhead');
  await app.page.getByLabel('Note').fill('Long lulls, but the sets are clean. Cam at example.com');
  await app.getButton('Submit').click();
  await expect(app.page.getByText(/^You need to be within/)).toBeVisible();
});

defineModalScreenshot('new-report-incomplete', async (app) => {
  await app.launch('/report/new');
  await app.getButton('Submit').click();
  await expect(app.page.getByText('Choose a size.')).toBeVisible();
});

for (const preset of ['denied', 'approximate', 'inaccurate', 'mocked'] as const) {
  defineModalScreenshot(`new-report-${preset}`, async (app) => {
    const location: SimulatedLocation = LOCATION_PRESETS[preset];
    await app.launch('/report/new', { controls: { location } });
    await expect(app.page.getByText('Location needed')).toBeVisible();
  });
}

defineScreenshot('report-group', openSampleGroup);

defineScreenshot('report-hidden', async (app) => {
  await openSampleGroup(app);
  await app.getButton('Hide this report').click();
});

defineScreenshot('report-loading', async (app) => {
  await app.page.route('**/api/reports/*', () => {});
  await app.launch('/report/00000000-0000-4000-8000-000000000000');
  await expect(app.sheet.getByLabel('Loading')).toBeVisible();
});

defineScreenshot('report-error', async (app) => {
  await app.page.route('**/api/reports/*', (route) => route.abort());
  await app.launch('/report/00000000-0000-4000-8000-000000000000');
  await expect(app.getButton('Try again')).toBeVisible();
});

defineScreenshot('settings-hidden-reports', async (app) => {
  await openSampleGroup(app);
  await app.getButton('Hide this report').click();
  await app.getButton('Settings and about').click();
  await expect(app.getButton('Show 1 hidden report')).toBeAttached();
});

defineScreenshot('report-gone', async (app) => {
  await app.launch('/report/00000000-0000-4000-8000-000000000000');
  await expect(app.page.getByText('This report is gone')).toBeVisible();
});

defineScreenshot('report-own', async (app) => {
  await app.launch();
  await postReport(app);
  await app.getButton('Logbook').click();
  await getLogbookRows(app).click();
  await expect(app.sheet.getByText(/^Near /)).toBeVisible();
});

defineScreenshot('report-failed', async (app) => {
  await app.launch();
  await saveOffline(app, 'Knee', 'Choppy');
  await app.page.goto('/logbook');
  await app.getButton(/Failed$/).click();
  await expect(app.sheet.getByText(/^Near /)).toBeVisible();
});

defineScreenshot('logbook-empty', async (app) => {
  await app.launch('/logbook');
  await expect(app.page.getByText(/^No reports yet/)).toBeVisible();
});

defineScreenshot('logbook-loading', async (app) => {
  await app.page.context().route(/\.wasm/, () => {});
  await app.launch('/logbook');
  await expect(app.sheet.getByLabel('Loading')).toBeVisible();
});

defineScreenshot('logbook-error', async (app) => {
  await app.page.context().route(/\.wasm/, (route) => route.abort());
  await app.launch('/logbook');
  await expect(app.getButton('Try again')).toBeVisible();
});

defineScreenshot('logbook-states', openFullLogbook);

defineScreenshot('logbook-swipe', async (app) => {
  await app.launch();
  await postReport(app);
  await app.getButton('Logbook').click();
  await getLogbookRows(app).hover();
  const { y, height } = (await getLogbookRows(app).boundingBox())!;
  // A mouse drag would end in a click on the row.
  const session = await app.page.context().newCDPSession(app.page);
  for (const [index, x] of [300, 260, 200, 140].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
});
