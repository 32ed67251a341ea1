import { test as base, expect, type Page } from '@playwright/test';

import type { Camera, PageMessage } from '@/map/messages';
import type { Settings } from '@/settings/settingsStore';

import { CONTROLS_STORAGE_KEY, type PreviewControls } from '../../../dev/preview/controls';

declare global {
  interface Window {
    mapMessages: PageMessage[];
  }
}

const MONTEREY_BAY: Camera = { lat: 36.8, lon: -122.1, zoom: 8 };

export interface LaunchOptions {
  camera?: Camera;
  /** The wind animation is off by default, because software rendering makes it slow. */
  settings?: Partial<Settings>;
  controls?: Partial<PreviewControls>;
}

/** Drives the app in the browser preview. */
export class App {
  constructor(
    readonly page: Page,
    private readonly defaultSettings: Partial<Settings>,
  ) {}

  /** Installs the app with this state and opens it. `page.reload()` then relaunches it. */
  async launch(path = '/', { camera = MONTEREY_BAY, settings, controls = {} }: LaunchOptions = {}) {
    const items = {
      camera: { version: 1, state: camera },
      settings: { version: 1, state: { ...this.defaultSettings, ...settings } },
      [CONTROLS_STORAGE_KEY]: controls,
    };
    await this.page.addInitScript((initialItems) => {
      if (window !== window.top) return;
      for (const [key, value] of Object.entries(initialItems)) {
        localStorage.setItem(key, localStorage.getItem(key) ?? JSON.stringify(value));
      }
      window.mapMessages = [];
      window.addEventListener('message', ({ data }) => {
        if (typeof data === 'string' && data.startsWith('{'))
          window.mapMessages.push(JSON.parse(data));
      });
    }, items);
    await this.page.goto(path);
  }

  /** Changes the simulated phone, as the development panel does. */
  async setControls(changes: Partial<PreviewControls>) {
    await this.page.evaluate(
      ([key, values]) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values }),
        );
        window.dispatchEvent(new StorageEvent('storage'));
      },
      [CONTROLS_STORAGE_KEY, changes] as const,
    );
  }

  /** The messages that the map page has sent since the launch. */
  async getMapMessages<Type extends PageMessage['type']>(type: Type) {
    const messages = await this.page.evaluate(
      (name: string) => window.mapMessages.filter((message) => message.type === name),
      type as string,
    );
    return messages as Extract<PageMessage, { type: Type }>[];
  }

  async waitForWaves() {
    await expect
      .poll(async () => (await this.getMapMessages('texturesDrawn')).length, { timeout: 90_000 })
      .toBeGreaterThan(0);
  }

  /** Taps the camera's centre, which lies between the header and the legend. */
  async tapMapCenter() {
    await this.page.mouse.click(195, 395);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The topmost sheet or modal. */
  get sheet() {
    return this.page.getByRole('dialog').last();
  }

  async expandSheet() {
    await this.getButton('Resize sheet').click();
  }

  async advanceServerClock(seconds: number) {
    await expect(
      await this.page.request.post('/api/dev/clock/advance', {
        data: { seconds },
        timeout: 120_000,
      }),
    ).toBeOK();
  }
}

export const test = base.extend<{ app: App }>({
  async app({ page }, provide, { project }) {
    await expect(await page.request.post('/api/dev/reset', { timeout: 120_000 })).toBeOK();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    const units = project.name.endsWith('imperial') ? 'imperial' : 'metric';
    await provide(new App(page, { units, windLayer: false }));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
