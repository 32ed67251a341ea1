import type { WindMode } from '@/map/messages';

import type { Projection } from '../globe/projection';
import type { ModelFields } from '../textures/field';
import { createArrows } from './arrows';
import { getParticleCount, Particles, STEP_DURATION_MS } from './Particles';
import { TrailRenderer } from './TrailRenderer';
import type { Trails } from './trails';

/** After a pause or a stall the particles continue from where they were. */
const MAX_FRAME_DURATION_MS = 4 * STEP_DURATION_MS;

/** Draws the wind as moving particles or as static arrows. */
export class WindLayer {
  readonly canvas = document.createElement('canvas');
  private readonly renderer: TrailRenderer;
  private particles: Particles | null = null;
  private arrows: { trails: Trails; fields: ModelFields } | null = null;
  private isBlank = true;
  private previousTime = 0;
  private stepProgress = 0;

  constructor(pixelRatio: number) {
    this.renderer = new TrailRenderer(this.canvas, pixelRatio);
  }

  get isAnimated(): boolean {
    return this.particles !== null;
  }

  /** Lays the arrows out again on the next draw; until then they move with the map. */
  invalidateArrows(): void {
    this.arrows = null;
  }

  draw(mode: WindMode, fields: ModelFields | null, projection: Projection, time: number): void {
    if (mode !== 'particles' || !fields) this.particles = null;
    if (mode !== 'arrows' || !fields) this.arrows = null;

    if (fields && mode === 'particles') this.drawParticles(fields, projection, time);
    else if (fields && mode === 'arrows') this.drawArrows(fields, projection);
    else if (!this.isBlank) this.renderer.clear();
    this.isBlank = !this.particles && !this.arrows;
  }

  destroy(): void {
    this.renderer.destroy();
  }

  private drawParticles(fields: ModelFields, projection: Projection, time: number): void {
    if (this.particles?.count !== getParticleCount(projection)) {
      this.particles = new Particles(fields, projection);
      this.renderer.uploadTrails(this.particles);
      this.previousTime = time;
    }
    const frameDuration = Math.min(time - this.previousTime, MAX_FRAME_DURATION_MS);
    this.previousTime = time;
    this.stepProgress += frameDuration / STEP_DURATION_MS;
    if (this.stepProgress >= 1) {
      for (; this.stepProgress >= 1; this.stepProgress--) {
        this.particles.advanceStep(fields, projection);
      }
      this.renderer.uploadTrails(this.particles);
    }
    this.renderer.drawTrails(this.particles, projection, this.stepProgress);
  }

  private drawArrows(fields: ModelFields, projection: Projection): void {
    if (this.arrows?.fields !== fields) {
      this.arrows = { trails: createArrows(fields, projection), fields };
      this.renderer.uploadTrails(this.arrows.trails);
    }
    this.renderer.drawTrails(this.arrows.trails, projection, 1);
  }
}
