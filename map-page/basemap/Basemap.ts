import { Map as MapLibreMap, type GeoJSONSource, type StyleSpecification } from 'maplibre-gl';

import { wrapLongitude } from '@/geo/coordinates';
import type { Camera, MapScene } from '@/map/messages';

import { createProjection, FIELD_OF_VIEW_DEGREES, type Projection } from '../globe/projection';
import { drawIcon } from '../markers/icons';
import {
  createBuoyFeatures,
  createReportFeatures,
  createSelectionFeatures,
} from '../markers/markerFeatures';
import { createAreaLayers, SYMBOL_LAYERS } from '../markers/markerLayers';
import { BASEMAP_KEY } from './AppBasemapSource';
import { BASEMAP_SOURCE_ID, createLabelLayers, createSurfaceLayers } from './basemapLayers';
import { createLandColorLayer } from './landColorLayer';

const MIN_ZOOM = 0.9;
const MAX_ZOOM = 13;
const LABEL_FADE_DURATION_MS = 150;

/** The MapLibre map: land, labels and markers over transparent water. It owns the camera. */
export class Basemap {
  readonly map: MapLibreMap;
  /** The style sets the globe projection. Until it loads, the camera follows Mercator's rules. */
  isStyleLoaded = false;

  constructor(
    container: HTMLElement,
    camera: Camera,
    private scene: MapScene,
    pixelRatio: number,
  ) {
    const map = new MapLibreMap({
      container,
      pixelRatio,
      center: camera,
      zoom: camera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      attributionControl: false,
      // Without a fade, MapLibre places all labels in one frame, which a snapshot waits for.
      fadeDuration: scene.isMotionReduced ? 0 : LABEL_FADE_DURATION_MS,
    });
    this.map = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.setVerticalFieldOfView(FIELD_OF_VIEW_DEGREES);
    map.setMissingStyleImageResolver((iconId) => {
      map.addImage(iconId, drawIcon(iconId, pixelRatio), { pixelRatio });
    });
    map.setStyle(this.createStyle());
    map.once('style.load', () => this.handleStyleLoad(camera, scene));
    map.on('zoomend', () => this.updateReports());
    container.ariaBusy = 'true';
    map.on('dataloading', () => (container.ariaBusy = 'true'));
    map.on('idle', () => (container.ariaBusy = 'false'));
  }

  getCamera(): Camera {
    const { lat, lng } = this.map.getCenter();
    return { lat, lon: wrapLongitude(lng), zoom: this.map.getZoom() };
  }

  getProjection(): Projection {
    const { clientWidth, clientHeight } = this.map.getCanvas();
    return createProjection(this.getCamera(), clientWidth, clientHeight);
  }

  setScene(scene: MapScene): void {
    const previous = this.scene;
    this.scene = scene;
    if (this.isStyleLoaded) this.applyChanges(previous);
  }

  private handleStyleLoad(initialCamera: Camera, initialScene: MapScene): void {
    this.isStyleLoaded = true;
    // The Mercator projection moves a zoomed-out camera toward the equator.
    this.map.jumpTo({ center: initialCamera, zoom: initialCamera.zoom });
    const getState = () => ({
      projection: this.getProjection(),
      colorScheme: this.scene.colorScheme,
    });
    this.map.addLayer(createLandColorLayer(getState), 'lake');
    this.applyChanges(initialScene);
  }

  private applyChanges(previous: MapScene): void {
    const { scene } = this;
    if (scene.colorScheme !== previous.colorScheme) {
      // MapLibre applies the difference between the styles and keeps the custom layer.
      this.map.setStyle(this.createStyle());
      return;
    }
    if (scene.reports !== previous.reports) this.updateReports();
    if (scene.buoys !== previous.buoys) this.getSource('buoys')?.setData(createBuoyFeatures(scene));
    if (scene.buoys !== previous.buoys || scene.selection !== previous.selection) {
      this.getSource('selection')?.setData(createSelectionFeatures(scene));
    }
  }

  private updateReports(): void {
    this.getSource('reports')?.setData(createReportFeatures(this.scene, this.map.getZoom()));
  }

  private getSource(id: 'buoys' | 'reports' | 'selection'): GeoJSONSource | undefined {
    return this.map.getSource<GeoJSONSource>(id);
  }

  private createStyle(): StyleSpecification {
    const { scene } = this;
    return {
      version: 8,
      projection: { type: 'vertical-perspective' },
      // The wave layer changes colour at once, so the basemap must not lag behind it.
      transition: { duration: 0 },
      sources: {
        [BASEMAP_SOURCE_ID]: { type: 'vector', url: `pmtiles://${BASEMAP_KEY}` },
        buoys: { type: 'geojson', data: createBuoyFeatures(scene) },
        reports: { type: 'geojson', data: createReportFeatures(scene, this.map.getZoom()) },
        selection: { type: 'geojson', data: createSelectionFeatures(scene) },
      },
      layers: [
        ...createSurfaceLayers(scene.colorScheme),
        ...createAreaLayers(scene.colorScheme),
        ...createLabelLayers(scene.colorScheme),
        ...SYMBOL_LAYERS,
      ],
    };
  }
}
