import type { ModelTextures } from '@/map/messages';

import { createScriptUrl } from '../scriptUrl';
import type { ModelFields } from './field';

interface DecoderListeners {
  onDecoded(fields: ModelFields | null): void;
  onInvalid(id: string): void;
}

/** Decodes one step at a time and skips the steps that are replaced while they wait. */
export class TextureDecoder {
  private readonly worker = new Worker(createScriptUrl(TEXTURE_WORKER_SOURCE));
  private requested: ModelTextures | null = null;
  private queue = Promise.resolve();
  /** The last valid step. */
  fields: ModelFields | null = null;

  constructor(private readonly listeners: DecoderListeners) {}

  setTextures(textures: ModelTextures | null): void {
    this.requested = textures;
    this.queue = this.queue.then(() => this.applyTextures(textures));
  }

  /** Resolves with `fields` once the textures that were set so far are decoded. */
  async waitForFields(): Promise<ModelFields | null> {
    await this.queue;
    return this.fields;
  }

  /** Decodes a step without changing `fields`. Rejects when the textures are invalid. */
  async decode(textures: ModelTextures): Promise<ModelFields> {
    const result = this.queue.then(() =>
      textures.id === this.fields?.id ? this.fields : this.decodeInWorker(textures),
    );
    this.queue = result.then(() => undefined);
    const fields = await result;
    if (!fields) throw new Error(`The textures of ${textures.id} are invalid.`);
    return fields;
  }

  private async applyTextures(textures: ModelTextures | null): Promise<void> {
    if (textures !== this.requested || textures?.id === this.fields?.id) return;
    const fields = textures && (await this.decodeInWorker(textures));
    if (textures && !fields) return this.listeners.onInvalid(textures.id);
    this.fields = fields;
    this.listeners.onDecoded(fields);
  }

  private decodeInWorker(textures: ModelTextures): Promise<ModelFields | null> {
    return new Promise((resolve) => {
      this.worker.onmessage = (event) => resolve(event.data);
      this.worker.postMessage(textures);
    });
  }
}
