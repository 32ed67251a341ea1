import type { Coordinates } from '@/geo/coordinates';
import type { Camera, MapScene, PageRequestMessage, SnapshotRequest } from '@/map/messages';

import type { Basemap } from './basemap/Basemap';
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
  private pendingMove: { point: Coordinates; zoom: number } | null = null;
  private pendingRevealPoint: Coordinates | null = null;
  private snapshotQueue: Promise<unknown> = Promise.resolve();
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
    this.pendingMove = { point, zoom };
    this.pendingRevealPoint = null;
    this.runCameraCommands();
  }

  revealPoint(point: Coordinates): void {
    this.pendingRevealPoint = point;
    this.runCameraCommands();
  }

  async answerRequest(request: PageRequestMessage): Promise<void> {
    const { requestId } = request;
    try {
      postToApp({ type: 'reply', requestId, output: await this.createOutput(request) });
    } catch (error) {
      postToApp({ type: 'replyError', requestId, message: String(error) });
    }
  }

  /** Commands stay pending while the view is loading or being replaced. */
  private runCameraCommands(): void {
    const basemap = this.view?.basemap;
    if (!basemap?.isStyleLoaded) return;

    const move = this.pendingMove;
    this.pendingMove = null;
    if (move) moveCamera(basemap, this.scene, move.point, move.zoom);

    // Waits for a running move, since panning would stop a flight at the wrong zoom.
    const point = this.pendingRevealPoint;
    if (!point || basemap.map.isMoving()) return;
    this.pendingRevealPoint = null;
    revealPoint(basemap, this.scene, point);
  }

  private async createOutput({ name, input }: PageRequestMessage) {
    if (name === 'snapshot') return this.queueSnapshot(input);
    const fields = await this.decoder.waitForFields();
    return fields && sampleFields(fields, input);
  }

  /** One at a time: past its limit of WebGL contexts, the browser drops the visible map's. */
  private queueSnapshot(request: SnapshotRequest): Promise<string> {
    const snapshot = this.snapshotQueue.then(async () =>
      renderSnapshot(request, this.scene, await this.decoder.decode(request.textures)),
    );
    this.snapshotQueue = snapshot.catch(() => undefined);
    return snapshot;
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
    view.onContextLost(() => this.replaceView(view));
    view.basemap.map.once('style.load', () => this.listenToCamera(view.basemap));
    listenToTaps(view.basemap, postToApp);
  }

  private listenToCamera(basemap: Basemap): void {
    const handleMoveEnd = () => {
      postToApp({
        type: 'cameraChanged',
        camera: basemap.getCamera(),
        bounds: getVisibleBounds(basemap.getProjection()),
      });
      this.runCameraCommands();
    };
    basemap.map.on('moveend', handleMoveEnd);
    handleMoveEnd();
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
