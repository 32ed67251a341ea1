/** Renders the app icons and the splash image into assets/brand/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../dev/chromium';
import { createMarkSvg } from '../src/ui/brandArtwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/brand');
const IMAGE_SIZE = 1024;
const ICON_BACKGROUND = 'linear-gradient(#081C3D, #12428A)';
const IOS_MARK_FRACTION = 0.72;
/** Android shows the central 72 of 108 dp, and a launcher's mask can cut all but 66. */
const ANDROID_MARK_FRACTION = 0.47;

interface BrandImage {
  /** The mark's diameter, relative to the image. */
  markFraction: number;
  solidColor?: string;
  /** A CSS background; the image is transparent without one. */
  background?: string;
}

const IMAGES: Record<string, BrandImage> = {
  icon: { markFraction: IOS_MARK_FRACTION, background: ICON_BACKGROUND },
  'icon-dark': { markFraction: IOS_MARK_FRACTION },
  'icon-tinted': { markFraction: IOS_MARK_FRACTION, solidColor: '#FFFFFF', background: '#000000' },
  'adaptive-foreground': { markFraction: ANDROID_MARK_FRACTION },
  'adaptive-background': { markFraction: 0, background: ICON_BACKGROUND },
  'adaptive-monochrome': { markFraction: ANDROID_MARK_FRACTION, solidColor: '#FFFFFF' },
  splash: { markFraction: 1 },
};

function createImageHtml({ markFraction, solidColor, background = 'none' }: BrandImage): string {
  return `<!doctype html>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="display: grid; width: ${markFraction * 100}vw">${createMarkSvg(solidColor)}</div>
    </body>`;
}

async function buildBrandAssets(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [name, image] of Object.entries(IMAGES)) {
      await page.setContent(createImageHtml(image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: image.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildBrandAssets();
