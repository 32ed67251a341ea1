import type { Coordinates } from '@/geo/coordinates';
import type { Camera, MapScene, PageRequestMessage } from '@/map/messages';

import { postToApp } from './bridge';
import { moveCamera, revealPoint } from './camera';
import { getVisibleBounds } from './globe/bounds';
import { MapView } from './MapView';
import { renderSnapshot } from './snapshot';
import { listenToTaps } from './taps';
import { sampleFields } from './textures/sampleFields';
import { TextureDecoder } from './textures/TextureDecoder';

/** Gives the browser time to restart its GPU process. */
const CONTEXT_RESTORE_DELAY_MS = 500;

/** Carries out the app's messages on the visible map. */
export class MapPage {
  private view: MapView | null = null;
  private pendingRevealPoint: Coordinates | null = null;
  private readonly decoder = new TextureDecoder({
    onDecoded: (fields) => this.view?.setFields(fields),
    onInvalid: (id) => postToApp({ type: 'texturesInvalid', id }),
  });

  constructor(
    camera: Camera,
    private scene: MapScene,
  ) {
    this.decoder.setTextures(scene.textures);
    this.openView(camera, 'webglUnavailable');
  }

  updateScene(changes: Partial<MapScene>): void {
    this.scene = { ...this.scene, ...changes };
    if (changes.textures !== undefined) this.decoder.setTextures(changes.textures);
    this.view?.setScene(this.scene);
  }

  moveCamera(point: Coordinates, zoom: number): void {
    this.pendingRevealPoint = null;
    if (this.view) moveCamera(this.view.basemap, this.scene, point, zoom);
  }

  /** Waits for a running move, since panning would stop a flight at the wrong zoom. */
  revealPoint(point: Coordinates): void {
    if (!this.view) return;
    const { basemap } = this.view;
    this.pendingRevealPoint = basemap.map.isMoving() ? point : null;
    if (!this.pendingRevealPoint) revealPoint(basemap, this.scene, point);
  }

  async answerRequest(request: PageRequestMessage): Promise<void> {
    const { requestId } = request;
    try {
      postToApp({ type: 'reply', requestId, output: await this.createOutput(request) });
    } catch (error) {
      postToApp({ type: 'replyError', requestId, message: String(error) });
    }
  }

  private async createOutput({ name, input }: PageRequestMessage) {
    if (name === 'snapshot') {
      return renderSnapshot(input, this.scene, await this.decoder.decode(input.textures));
    }
    const fields = await this.decoder.waitForFields();
    return fields && sampleFields(fields, input);
  }

  private openView(camera: Camera, failureType: 'webglUnavailable' | 'contextLost'): void {
    const container = document.body.appendChild(document.createElement('div'));
    let view: MapView;
    try {
      view = new MapView({
        container,
        camera,
        scene: this.scene,
        pixelRatio: devicePixelRatio,
        onFieldsDrawn: (id) => postToApp({ type: 'texturesDrawn', id }),
      });
    } catch (error) {
      console.warn('The map failed to start.', error);
      container.remove();
      postToApp({ type: failureType });
      return;
    }
    this.view = view;
    view.setFields(this.decoder.fields);
    // The event does not bubble, so it is captured for all three canvases.
    container.addEventListener('webglcontextlost', () => this.replaceView(view), true);

    const { basemap } = view;
    const postCamera = () =>
      postToApp({
        type: 'cameraChanged',
        camera: basemap.getCamera(),
        bounds: getVisibleBounds(basemap.getProjection()),
      });
    basemap.map.on('moveend', () => {
      postCamera();
      if (this.pendingRevealPoint) this.revealPoint(this.pendingRevealPoint);
    });
    postCamera();
    listenToTaps(basemap, postToApp);
  }

  /** New canvases recover from a lost context whether or not the browser would restore it. */
  private replaceView(view: MapView): void {
    if (view !== this.view) return;
    const camera = view.basemap.getCamera();
    this.view = null;
    view.destroy();
    // A hidden page gets no animation frame, so the new contexts wait for the foreground.
    setTimeout(
      () => requestAnimationFrame(() => this.openView(camera, 'contextLost')),
      CONTEXT_RESTORE_DELAY_MS,
    );
  }
}
