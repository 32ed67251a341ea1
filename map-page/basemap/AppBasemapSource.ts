import { toByteArray } from 'base64-js';
import type { RangeResponse, Source } from 'pmtiles';

import { postToApp } from '../bridge';

export const BASEMAP_KEY = 'basemap';

interface PendingRead {
  resolve(response: RangeResponse): void;
  reject(error: Error): void;
}

/** Reads byte ranges of the bundled PMTiles archive through the app. */
export class AppBasemapSource implements Source {
  private readonly pendingReads = new Map<number, PendingRead>();
  private nextRequestId = 0;

  getKey(): string {
    return BASEMAP_KEY;
  }

  getBytes(offset: number, length: number): Promise<RangeResponse> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve, reject) => {
      this.pendingReads.set(requestId, { resolve, reject });
      postToApp({ type: 'readBasemap', requestId, offset, length });
    });
  }

  resolveRead(requestId: number, base64: string): void {
    this.pendingReads.get(requestId)?.resolve({ data: toByteArray(base64).buffer as ArrayBuffer });
    this.pendingReads.delete(requestId);
  }

  rejectRead(requestId: number, message: string): void {
    this.pendingReads.get(requestId)?.reject(new Error(message));
    this.pendingReads.delete(requestId);
  }
}
