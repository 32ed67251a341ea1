/** Bundled worker scripts, which scripts/build-map-page.ts defines. */
declare const MAPLIBRE_WORKER_SOURCE: string;
declare const TEXTURE_WORKER_SOURCE: string;

interface Window {
  ReactNativeWebView: { postMessage(message: string): void };
}
