import type { Camera, MapScene } from '@/map/messages';

import { Basemap } from './basemap/Basemap';
import type { Projection } from './globe/projection';
import type { ModelFields } from './textures/field';
import { WaveLayer } from './waves/WaveLayer';
import { WindLayer } from './wind/WindLayer';

/** Just under one step of timeline playback. */
const FADE_DURATION_MS = 300;
/** The wave field is smooth, so more pixels would cost GPU time and add no detail. */
const MAX_WAVE_PIXEL_RATIO = 1.5;

interface MapViewOptions {
  container: HTMLElement;
  camera: Camera;
  scene: MapScene;
  pixelRatio: number;
  onFieldsDrawn?(id: string): void;
}

/**
 * Stacks the wave canvas, the wind canvas and the basemap, and keeps them in step. The land hides
 * the two lower canvases, so they end exactly at the coast and animate without a basemap repaint.
 */
export class MapView {
  readonly basemap: Basemap;
  private readonly waves: WaveLayer;
  private readonly wind: WindLayer;
  private scene: MapScene;
  private projection: Projection;
  private fields: ModelFields | null = null;
  private nextFields: ModelFields | null = null;
  private fadeStartTime = -Infinity;
  private needsWaveDraw = true;
  private frameId: number | null = null;

  constructor(private readonly options: MapViewOptions) {
    const { container, camera, scene, pixelRatio } = options;
    this.scene = scene;
    this.waves = new WaveLayer(Math.min(pixelRatio, MAX_WAVE_PIXEL_RATIO));
    this.wind = new WindLayer(pixelRatio);
    container.className = 'map-view';
    container.append(this.waves.canvas, this.wind.canvas);
    this.basemap = new Basemap(container, camera, scene, pixelRatio);
    this.projection = this.basemap.getProjection();
    this.basemap.map.on('render', () => this.followCamera());
    this.basemap.map.on('moveend', () => {
      this.wind.invalidateArrows();
      this.requestFrame();
    });
    this.requestFrame();
  }

  setScene(scene: MapScene): void {
    this.needsWaveDraw ||= scene.colorScheme !== this.scene.colorScheme;
    this.scene = scene;
    this.basemap.setScene(scene);
    this.requestFrame();
  }

  setFields(fields: ModelFields | null): void {
    this.nextFields = fields;
    this.requestFrame();
  }

  onContextLost(listener: () => void): void {
    // The event does not bubble, so it is captured for all three canvases.
    this.options.container.addEventListener('webglcontextlost', listener, true);
  }

  /** Draws the view onto `context`. WebGL keeps a frame only until the task ends, so it redraws. */
  copyTo(context: CanvasRenderingContext2D): void {
    const { map } = this.basemap;
    map.redraw();
    this.needsWaveDraw = true;
    this.drawFrame();
    for (const canvas of [this.waves.canvas, this.wind.canvas, map.getCanvas()]) {
      context.drawImage(canvas, 0, 0, context.canvas.width, context.canvas.height);
    }
  }

  destroy(): void {
    this.basemap.map.remove();
    this.cancelFrame();
    this.waves.destroy();
    this.wind.destroy();
    this.options.container.remove();
  }

  /** Draws in the basemap's own frame, so that the canvases never slip against each other. */
  private followCamera(): void {
    const projection = this.basemap.getProjection();
    if (JSON.stringify(projection) === JSON.stringify(this.projection)) return;
    this.projection = projection;
    this.needsWaveDraw = true;
    this.drawFrame();
  }

  private requestFrame(): void {
    this.frameId ??= requestAnimationFrame(() => this.drawFrame());
  }

  private cancelFrame(): void {
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
    this.frameId = null;
  }

  private drawFrame(): void {
    this.cancelFrame();
    const time = performance.now();
    // A running fade finishes first, since restarting it would make the colours jump.
    const hasNewFields = this.nextFields !== this.fields && this.getFadeProgress(time) === 1;
    if (hasNewFields) this.showNextFields(time);

    const fadeProgress = this.getFadeProgress(time);
    if (this.needsWaveDraw) this.waves.draw(this.projection, this.scene.colorScheme, fadeProgress);
    this.needsWaveDraw = fadeProgress < 1;
    this.wind.draw(this.scene.windMode, this.fields, this.projection, time);

    if (hasNewFields && this.fields) this.options.onFieldsDrawn?.(this.fields.id);
    const isWindMoving = this.wind.isAnimated && !this.scene.isPaused;
    if (this.needsWaveDraw || isWindMoving) this.requestFrame();
  }

  private showNextFields(time: number): void {
    if (this.fields && !this.scene.isMotionReduced) this.fadeStartTime = time;
    this.fields = this.nextFields;
    this.waves.pushField(this.fields?.height ?? null);
    this.needsWaveDraw = true;
  }

  private getFadeProgress(time: number): number {
    return Math.min(1, (time - this.fadeStartTime) / FADE_DURATION_MS);
  }
}
