import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import type { Buoy } from '@/api/types';

import { expect, test } from './support/app';

const PNG_SIGNATURE_BYTES = 8;
/** The length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTES = 12;
/** Chunks that hold pixels or describe their colours. Text, time and Exif chunks are not listed. */
const IMAGE_CHUNK_TYPES = ['IHDR', 'sRGB', 'sBIT', 'IDAT', 'IEND'];

function listChunkTypes(png: Buffer): string[] {
  const types: string[] = [];
  for (let offset = PNG_SIGNATURE_BYTES; offset < png.length;) {
    types.push(png.toString('ascii', offset + 4, offset + 8));
    offset += png.readUInt32BE(offset) + CHUNK_OVERHEAD_BYTES;
  }
  return types;
}

/** The fraction of pure white pixels between two rows. On a card, that is text. */
function getWhiteFraction({ data, width }: PNG, firstRow: number, lastRow: number): number {
  let whiteCount = 0;
  for (let index = firstRow * width; index < lastRow * width; index++) {
    if (data.readUIntBE(index * 4, 3) === 0xffffff) whiteCount++;
  }
  return whiteCount / ((lastRow - firstRow) * width);
}

test('acceptance check 12: a buoy card has its values and time, and no user coordinates', async ({
  app,
  page,
}, testInfo) => {
  const { buoys }: { buoys: Buoy[] } = await (await page.request.get('/api/buoys')).json();
  const buoy = buoys.find(({ id }) => id === '46042')!;
  // The simulated buoy would otherwise gain a sample during the test.
  await page.route('**/api/buoys', (route) => route.fulfill({ json: { buoys } }));
  await app.launch(`/buoy/${buoy.id}`, { controls: { hasPromptedForLocation: true } });
  await expect(app.sheet).toContainText(/\d km/);

  await app.getButton('Share').click();
  const card = page.getByRole('img', { name: /^Share card/ });
  await expect(card).toContainText(buoy.name);
  await expect(card).toContainText(`${buoy.latestObservation.wvht!.toFixed(1)} m`);
  await expect(card).toContainText(`${buoy.lastObsTime.slice(11, 16)} UTC`);
  await expect(card).not.toContainText(/\d\.\d\d|\d km\b(?!\/h)/, { useInnerText: true });

  const downloadEvent = page.waitForEvent('download');
  await app.sheet.getByRole('button', { name: 'Share', exact: true }).click();
  const imagePath = testInfo.outputPath('card.png');
  await (await downloadEvent).saveAs(imagePath);
  const file = await readFile(imagePath);
  const image = PNG.sync.read(file);

  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(listChunkTypes(file).filter((type) => !IMAGE_CHUNK_TYPES.includes(type))).toEqual([]);
  // The rows of the title and the values.
  expect(getWhiteFraction(image, 720, 1100)).toBeGreaterThan(0.03);
});
