import { LOCATION_PRESETS } from '../../dev/preview/controls';
import { expect, test } from './support/app';

const ELEVEN_MINUTES_SECONDS = 660;

test('acceptance check 4: the chart gains a newer point after 11 minutes', async ({
  app,
  page,
}) => {
  const waitForNewestTime = async (): Promise<string> => {
    const response = await page.waitForResponse('**/buoys/46026/obs*', { timeout: 90_000 });
    return (await response.json()).observations.at(-1).time;
  };
  const formatTime = (time: string) =>
    page.evaluate(
      (value) => new Date(value).toLocaleTimeString('en-US', { timeStyle: 'short' }).split(/\s/)[0],
      time,
    );
  const chart = app.sheet.getByRole('slider');
  await page.clock.install();
  const [firstTime] = await Promise.all([waitForNewestTime(), app.launch('/buoy/46026')]);
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    new RegExp(` ${await formatTime(firstTime)} `),
  );

  await app.advanceServerClock(ELEVEN_MINUTES_SECONDS);
  const [secondTime] = await Promise.all([
    waitForNewestTime(),
    page.clock.fastForward(ELEVEN_MINUTES_SECONDS * 1000),
  ]);

  expect(Date.parse(secondTime)).toBeGreaterThan(Date.parse(firstTime));
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    new RegExp(` ${await formatTime(secondTime)} `),
  );
});

test('acceptance check 5: a water temperature of MM shows a dash', async ({ app }) => {
  // The simulated feed of this station has MM in every WTMP cell.
  await app.launch('/buoy/46012');

  await expect(app.sheet.getByRole('slider')).toBeVisible();
  await expect(app.sheet.getByLabel(/^Water, /)).toHaveText('Water–');
  await expect(app.sheet.getByLabel(/^Air, /)).toContainText('°C');
});

test('acceptance check 6: with location denied, Near You explains and the map still works', async ({
  app,
}) => {
  await app.launch('/', { controls: { location: LOCATION_PRESETS.denied } });
  await app.waitForWaves();

  await app.getButton('Near You').click();
  await expect(app.sheet.getByText(/^Offing uses your location to find the water/)).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();

  await app.getButton('Close').click();
  await app.tapMapCenter();
  await expect(app.page).toHaveURL(/\/spot\?/);
});

test('dragging across the chart reads earlier observations', async ({ app, page }) => {
  await app.launch('/buoy/46026');
  await app.expandSheet();
  const chart = app.sheet.getByRole('slider');
  await chart.hover({ position: { x: 200, y: 80 } });
  const box = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(box.x + 150, box.y + 80, { steps: 5 });
  const firstReading = await chart.getAttribute('aria-valuetext');
  await page.mouse.move(box.x + 20, box.y + 80, { steps: 5 });

  await expect(chart).not.toHaveAttribute('aria-valuetext', firstReading!);
});
