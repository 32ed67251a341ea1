/** Bundles map-page/ into one self-contained HTML file for the WebView. */
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const MAP_PAGE_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/map-page.html');

async function bundleFile(entryPoint: string, define?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    define,
    // MapLibre reads import.meta.url only to find its worker, whose URL the page sets.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0]!.text;
}

/** Returns the page's HTML. Its content security policy allows no network request. */
export async function createMapPageHtml(): Promise<string> {
  const [mapLibreWorker, textureWorker, styles] = await Promise.all([
    bundleFile('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    bundleFile('./map-page/textures/worker.ts'),
    bundleFile('./map-page/page.css'),
  ]);
  const script = await bundleFile('./map-page/main.ts', {
    MAPLIBRE_WORKER_SOURCE: JSON.stringify(mapLibreWorker),
    TEXTURE_WORKER_SOURCE: JSON.stringify(textureWorker),
  });
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    'worker-src blob:',
    'connect-src blob:',
    'img-src blob: data:',
    "style-src 'unsafe-inline'",
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<style>${styles}</style>
</head>
<body><script>${script}</script></body>
</html>
`;
}

/** Writes the page to `MAP_PAGE_PATH`. */
export async function buildMapPage(): Promise<void> {
  await mkdir(path.dirname(MAP_PAGE_PATH), { recursive: true });
  await writeFile(MAP_PAGE_PATH, await createMapPageHtml());
}

if (require.main === module) void buildMapPage();
