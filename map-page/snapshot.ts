import type { MapScene, SnapshotRequest } from '@/map/messages';

import { addEdgeMargin } from './basemap/edgeMargin';
import { moveCamera } from './camera';
import { MapView } from './MapView';
import type { ModelFields } from './textures/field';

const JPEG_QUALITY = 0.92;
const LOAD_TIMEOUT_MS = 20_000;

/** Renders a second, hidden map and returns it as a JPEG data URL. */
export async function renderSnapshot(
  request: SnapshotRequest,
  visibleScene: MapScene,
  fields: ModelFields,
): Promise<string> {
  const { camera, colorScheme, width, height, pixelRatio, bottomInset, marker } = request;
  const scene: MapScene = {
    ...visibleScene,
    colorScheme,
    isMotionReduced: true,
    isPaused: true,
    insets: { top: 0, bottom: bottomInset },
    windMode: 'particles',
    buoys: [],
    reports: [],
    selection: marker && { kind: 'spot', point: marker, modelPoint: null },
  };
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `width: ${width}px; height: ${height}px; visibility: hidden`;

  let view: MapView | undefined;
  try {
    view = new MapView({ container, camera, scene, pixelRatio });
    const { basemap } = view;
    // The camera's offset depends on the projection, which the style sets.
    basemap.map.once('style.load', () => {
      moveCamera(basemap, scene, camera, camera.zoom);
      addEdgeMargin(basemap);
    });
    await waitUntilIdle(view);
    view.setFields(fields);

    const canvas = document.createElement('canvas');
    canvas.width = Math.round(width * pixelRatio);
    canvas.height = Math.round(height * pixelRatio);
    view.copyTo(canvas.getContext('2d')!);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } finally {
    view?.destroy();
    container.remove();
  }
}

/** Rejects when a tile or a canvas fails, since the image would lack its land or its sea. */
function waitUntilIdle(view: MapView): Promise<unknown> {
  const { map } = view.basemap;
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The snapshot map did not load in ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    map.once('remove', () => clearTimeout(timeoutId));
    map.once('error', ({ error }) => reject(error));
    view.onContextLost(() => reject(new Error('The snapshot map lost a WebGL context.')));
    map.once('idle', resolve);
  });
}
