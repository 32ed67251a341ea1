import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import { AppBasemapSource } from './basemap/AppBasemapSource';
import { listenToApp, postToApp } from './bridge';
import { MapPage } from './MapPage';
import { createScriptUrl } from './scriptUrl';

// The .cjs suffix selects a classic worker, which also loads on an opaque origin.
setWorkerUrl(`${createScriptUrl(MAPLIBRE_WORKER_SOURCE)}#.cjs`);
prewarm();

const basemapSource = new AppBasemapSource();
const protocol = new Protocol();
protocol.add(new PMTiles(basemapSource));
addProtocol('pmtiles', protocol.tile);

let page: MapPage | undefined;

listenToApp((message) => {
  switch (message.type) {
    case 'start':
      page ??= new MapPage(message.camera, message.scene);
      return;
    case 'updateScene':
      return page?.updateScene(message.changes);
    case 'moveCamera':
      return page?.moveCamera(message.point, message.zoom);
    case 'revealPoint':
      return page?.revealPoint(message.point);
    case 'request':
      return page?.answerRequest(message);
    case 'basemapBytes':
      return basemapSource.resolveRead(message.requestId, message.base64);
    case 'basemapError':
      return basemapSource.rejectRead(message.requestId, message.message);
  }
});

postToApp({ type: 'ready' });
