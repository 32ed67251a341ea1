import { expect, test, type App } from '../e2e/support/app';
import { findClippedText } from './findClippedText';

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
/** No phone is this tall. It shows what a sheet has below its first screen. */
const TALL_HEIGHT = 2400;

const VARIANTS = [
  { name: '390-light', viewport: REGULAR, colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', viewport: REGULAR, colorScheme: 'dark', fontScale: 1 },
  { name: '390-large-text', viewport: REGULAR, colorScheme: 'dark', fontScale: 2 },
  { name: '320-dark', viewport: SMALL, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', viewport: SMALL, colorScheme: 'light', fontScale: 1 },
  { name: '320-large-text', viewport: SMALL, colorScheme: 'light', fontScale: 2 },
  {
    name: '320-large-text-tall',
    viewport: { ...SMALL, height: TALL_HEIGHT },
    colorScheme: 'light',
    fontScale: 2,
  },
] as const;

/** Lets sheet and control transitions finish. */
const SETTLE_MS = 500;

type AppAction = (app: App) => Promise<void>;

/**
 * Declares one screen state. After `arrange` reaches it, it is saved in every size, colour scheme
 * and text size as screenshots/<name>/<variant>-<units>.png. SCREENSHOT_VARIANTS filters variants.
 * Text that runs off the side of the screen fails the test.
 * `beforeCapture` runs for each variant, to show something that expires, such as a toast.
 */
export function defineScreenshot(name: string, arrange: AppAction, beforeCapture?: AppAction) {
  test(name, async ({ app, page }, { project }) => {
    await arrange(app);
    const units = project.name.replace('screenshots-', '');
    const filter = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
    const loadingMap = page.frameLocator('iframe').locator('[aria-busy=true]');

    for (const variant of VARIANTS.filter((candidate) => filter.test(candidate.name))) {
      await page.setViewportSize(variant.viewport);
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await app.setControls({ fontScale: variant.fontScale });
      await beforeCapture?.(app);
      await page.waitForTimeout(SETTLE_MS);
      await expect(loadingMap).toHaveCount(0);
      await page.screenshot({ path: `screenshots/${name}/${variant.name}-${units}.png` });
      expect.soft(await page.evaluate(findClippedText), variant.name).toEqual([]);
    }
  });
}

export function disableWebGl(app: App) {
  return app.page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type === 'webgl2' ? null : getContext.call(this, type, options);
    };
  });
}

/** Declares a state that hides the whole map, and skips the map's slow software rendering. */
export function defineModalScreenshot(name: string, arrange: AppAction) {
  defineScreenshot(name, async (app) => {
    await disableWebGl(app);
    await arrange(app);
  });
}
