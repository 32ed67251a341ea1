import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Coordinates } from '@/geo/coordinates';
import type { AppMessage, Camera, MapScene, PageMessage, PageRequests } from '@/map/messages';

import type { ScreenPoint } from '../../../map-page/globe/projection';
import { createMapPageHtml } from '../../../scripts/build-map-page';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

const PAGE_URL = 'https://map.invalid/';
const POLL_INTERVAL_MS = 20;
const basemap = readFileSync(path.resolve(__dirname, '../../../assets/geodata/basemap.pmtiles'));
let pageHtml: Promise<string> | undefined;

const DEFAULT_SCENE: MapScene = {
  colorScheme: 'light',
  isMotionReduced: true,
  isPaused: false,
  insets: { top: 0, bottom: 0 },
  textures: null,
  windMode: 'off',
  buoys: [],
  reports: [],
  selection: null,
};

/** Plays the app's side of the message contract. */
export class MapPageHarness {
  /** Received messages that `takeMessage` has not returned yet. */
  readonly messages: PageMessage[] = [];
  private nextRequestId = 0;

  constructor(readonly page: Page) {}

  /** `queuedMessages` follow `start` at once, like those that the app holds until the page is ready. */
  async start(camera: Camera, scene: Partial<MapScene> = {}, queuedMessages: AppMessage[] = []) {
    const body = await (pageHtml ??= createMapPageHtml());
    await this.page.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body }));
    await this.page.exposeFunction('postToHarness', (json: string) => this.receive(json));
    await this.page.addInitScript('window.ReactNativeWebView = { postMessage: postToHarness }');
    await this.page.goto(PAGE_URL);
    await this.takeMessage('ready');
    await this.send(
      { type: 'start', camera, scene: { ...DEFAULT_SCENE, ...scene } },
      ...queuedMessages,
    );
  }

  /** Delivers the messages in one task, so the page draws no frame between them. */
  async send(...messages: AppMessage[]): Promise<void> {
    await this.page.evaluate(
      (texts) =>
        texts.forEach((data) => window.dispatchEvent(new MessageEvent('message', { data }))),
      messages.map((message) => JSON.stringify(message)),
    );
  }

  updateScene(changes: Partial<MapScene>): Promise<void> {
    return this.send({ type: 'updateScene', changes });
  }

  async request<Name extends keyof PageRequests>(name: Name, input: PageRequests[Name]['input']) {
    const requestId = this.nextRequestId++;
    await this.send({ type: 'request', requestId, name, input } as AppMessage);
    const reply = await this.takeMessage('reply', 'replyError');
    if (reply.type === 'replyError') throw new Error(reply.message);
    return reply.output as PageRequests[Name]['output'];
  }

  /** Taps the screen and returns what the page reports. */
  async tap({ x, y }: ScreenPoint) {
    await this.page.touchscreen.tap(x, y);
    return this.takeMessage('pointTapped', 'buoyTapped', 'reportsTapped');
  }

  /** Taps the screen where there is no marker and returns the position there. */
  async tapPoint(screenPoint: ScreenPoint): Promise<Coordinates> {
    const message = await this.tap(screenPoint);
    if (message.type !== 'pointTapped') throw new Error(`The tap gave ${message.type}.`);
    return message.point;
  }

  /** Waits for the oldest message of one of the types and removes it from `messages`. */
  async takeMessage<Type extends PageMessage['type']>(...types: Type[]) {
    for (;;) {
      const index = this.messages.findIndex(({ type }) => types.includes(type as Type));
      if (index >= 0) return this.messages.splice(index, 1)[0] as MessageOfType<Type>;
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
  }

  private receive(json: string): void {
    const message: PageMessage = JSON.parse(json);
    if (message.type !== 'readBasemap') {
      this.messages.push(message);
      return;
    }
    const { requestId, offset, length } = message;
    const base64 = basemap.toString('base64', offset, offset + length);
    // A read can outlive the test that closes the page.
    this.send({ type: 'basemapBytes', requestId, base64 }).catch(() => undefined);
  }
}
