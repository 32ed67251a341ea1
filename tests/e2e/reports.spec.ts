import type { Page } from '@playwright/test';

import type { Report } from '@/api/types';
import { getDistanceMeters } from '@/geo/coordinates';
import { getCellPoint } from '@/reports/descriptors';

import { CONTROLS_STORAGE_KEY, LOCATION_PRESETS } from '../../dev/preview/controls';
import { expect, test, type App } from './support/app';
import { fillReport, getLogbookRows, postReport } from './support/reports';

const BEACH_FIX = LOCATION_PRESETS.beach.fix!;
const EMPTY_LOGBOOK = 'No reports yet – post one from the shore.';
/** After a post, the camera centres the blob above the height of a half sheet. */
const BLOB_POSITION = { x: 195, y: 272 };

async function listServerReports(page: Page): Promise<Report[]> {
  return (await (await page.request.get('/api/reports?bbox=-123,36,-121,38')).json()).reports;
}

async function waitForCameraAt(app: App, report: Report) {
  await expect
    .poll(async () => {
      const camera = (await app.getMapMessages('cameraChanged')).at(-1)?.camera;
      return camera && camera.zoom > 10 && Math.abs(camera.lon - report.cellLon) < 0.001;
    })
    .toBe(true);
}

/** Taps where the blob is drawn and closes the sheet; resolves to the ids that the tap hit. */
async function tapBlobPosition(app: App): Promise<string[]> {
  const tapCount = (await app.getMapMessages('reportsTapped')).length;
  await app.page.mouse.click(BLOB_POSITION.x, BLOB_POSITION.y);
  await app.getButton('Close').click();
  return (await app.getMapMessages('reportsTapped'))[tapCount]?.ids ?? [];
}

test('acceptance check 7: an inland report is refused and nothing is saved', async ({
  app,
  page,
}) => {
  const sampleReports = await listServerReports(page);
  await app.launch('/', { controls: { location: LOCATION_PRESETS.inland } });
  await fillReport(app);
  await app.getButton('Submit').click();

  await expect(
    page.getByText('You need to be within 300 m of the shoreline to report.'),
  ).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('Logbook').click();
  await expect(page.getByText(EMPTY_LOGBOOK)).toBeVisible();
  expect(await listServerReports(page)).toEqual(sampleReports);
});

test('acceptance check 8: a beach report becomes a blurred blob and a posted entry', async ({
  app,
}) => {
  await app.launch();
  const report = await postReport(app);
  await waitForCameraAt(app, report);

  await expect.poll(() => tapBlobPosition(app)).toEqual([report.id]);
  expect(getDistanceMeters(getCellPoint(report), BEACH_FIX)).toBeGreaterThan(0);
  await app.getButton('Logbook').click();
  await expect(getLogbookRows(app)).toHaveAccessibleName(/^Chest high, glassy.*Posted$/);
  await getLogbookRows(app).click();
  await expect(app.sheet.getByLabel(/^Wind, \d+/)).toBeVisible();
});

test('acceptance check 9: after 25 hours the blob is gone and the entry is expired', async ({
  app,
  page,
}) => {
  await app.launch();
  const report = await postReport(app);
  await waitForCameraAt(app, report);
  await expect.poll(() => tapBlobPosition(app)).toEqual([report.id]);

  await app.advanceServerClock(25 * 3600);
  await app.getButton('Logbook').click();
  // The app learns the server's time from its next refresh, a minute later at most.
  await expect(getLogbookRows(app)).toHaveAccessibleName(/Expired$/, { timeout: 75_000 });
  await app.getButton('Close').click();
  expect(await tapBlobPosition(app)).toEqual([]);
  expect(await listServerReports(page)).toEqual([]);
});

test('acceptance check 10: a second report a minute later is refused', async ({ app, page }) => {
  await app.launch();
  await postReport(app);
  await app.advanceServerClock(60);
  await fillReport(app, 'Head', 'Choppy');
  await app.getButton('Submit').click();

  await expect(page.getByText('Slow down – try again soon.')).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('Logbook').click();
  await expect(getLogbookRows(app)).toHaveCount(1);
});

/** Every localStorage item, cached file and database file, with binary files as Latin-1 text. */
function readStoredData(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async (controlsKey) => {
    const { [controlsKey]: _controls, ...items }: Record<string, string> = { ...localStorage };
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        items[request.url] = await (await cache.match(request))!.text();
      }
    }
    async function readDirectory(directory: FileSystemDirectoryHandle) {
      for await (const [name, handle] of directory) {
        if (handle.kind === 'directory') await readDirectory(handle);
        else {
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          items[`database:${name}`] = Array.from(bytes, (byte) => String.fromCharCode(byte)).join(
            '',
          );
        }
      }
    }
    await readDirectory(await navigator.storage.getDirectory());
    return items;
  }, CONTROLS_STORAGE_KEY);
}

/** The big-endian double in which SQLite stores a number. */
function toSqliteText(degrees: number): string {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(degrees);
  return bytes.toString('latin1');
}

/** The value cut or rounded to 5 decimals, and its binary form. */
function getEncodings(degrees: number): string[] {
  const magnitude = Math.abs(degrees);
  return [magnitude.toFixed(6).slice(0, -1), magnitude.toFixed(5), toSqliteText(degrees)];
}

test('the exact fix is in no URL, console line or storage of the app', async ({ app, page }) => {
  const traces: string[] = [];
  page.on('request', (request) => traces.push(request.url()));
  page.on('framenavigated', (frame) => traces.push(frame.url()));
  page.on('console', (message) => traces.push(message.text()));

  await app.launch();
  await app.getButton('Show my area').click();
  await app.getButton('Near You').click();
  await app.sheet
    .getByRole('button', { name: /kilometers/ })
    .first()
    .click();
  await app.getButton('Close').click();
  await app.getButton('Close').click();
  const report = await postReport(app);

  // A pending entry is the only one that has a fix to keep.
  await app.setControls({ isOnline: false });
  await fillReport(app);
  await app.getButton('Submit').click();
  await app.getButton('Logbook').click();
  await expect(getLogbookRows(app)).toHaveCount(2);

  // Leaving the app releases its database files.
  await page.goto('/api/healthz');
  const texts = [...traces, ...Object.entries(await readStoredData(page)).flat()];
  const isFound = (needle: string) => texts.some((text) => text.includes(needle));

  // The blurred cell proves that the search reaches both the stores and the database.
  expect([String(report.cellLat), toSqliteText(report.cellLat)].map(isFound)).toEqual([true, true]);
  expect([BEACH_FIX.lat, BEACH_FIX.lon].flatMap(getEncodings).filter(isFound)).toEqual([]);
});
