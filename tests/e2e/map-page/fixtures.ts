import { test as base, expect, type Page } from '@playwright/test';
import { rgb } from 'd3-color';
import { PNG } from 'pngjs';

import { MapPageHarness } from './MapPageHarness';

export const VIEWPORT = { width: 390, height: 844 };
export const CENTER = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };

export const OPEN_PACIFIC = { lat: 10, lon: -130, zoom: 8 };
export const NEVADA_DESERT = { lat: 38.6, lon: -116.3, zoom: 10 };

export const test = base.extend<{ map: MapPageHarness }>({
  viewport: VIEWPORT,
  deviceScaleFactor: 1,
  hasTouch: true,
  map: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new MapPageHarness(page));
    expect(errors).toEqual([]);
  },
});

/** Software rendering on a busy machine can take seconds for a frame. */
export const POLL_OPTIONS = { timeout: 30_000 };
/** Covers dithering and the colour ramp's resolution. */
const COLOR_TOLERANCE = 6;

/** Returns the red, green and blue of each pixel in a square of the screen. */
export async function readPixels(page: Page, center = CENTER, size = 1): Promise<number[][]> {
  const corner = { x: center.x - Math.floor(size / 2), y: center.y - Math.floor(size / 2) };
  const { data } = PNG.sync.read(
    await page.screenshot({ clip: { ...corner, width: size, height: size } }),
  );
  return Array.from({ length: size * size }, (_, index) => [
    ...data.subarray(index * 4, index * 4 + 3),
  ]);
}

function isColor(pixel: number[], cssColor: string): boolean {
  const { r, g, b } = rgb(cssColor);
  return [r, g, b].every((channel, index) => Math.abs(channel - pixel[index]!) <= COLOR_TOLERANCE);
}

export async function countPixels(page: Page, cssColor: string, center = CENTER, size = 100) {
  return (await readPixels(page, center, size)).filter((pixel) => isColor(pixel, cssColor)).length;
}

/** Waits until a whole square of the screen has one colour. */
export async function expectColor(page: Page, cssColor: string, center = CENTER, size = 1) {
  await expect
    .poll(() => countPixels(page, cssColor, center, size), {
      ...POLL_OPTIONS,
      message: `pixels of ${cssColor} at (${center.x}, ${center.y})`,
    })
    .toBe(size * size);
}
