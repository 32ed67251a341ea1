import { build } from 'esbuild';
import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import type { RunnerConfig } from './config';

const API_PREFIX = '/api';

export function getPreviewBundlePath(isRelease: boolean): string {
  const query = new URLSearchParams({
    platform: 'web',
    dev: String(!isRelease),
    minify: String(isRelease),
    // expo-sqlite's web worker needs a bundle of its own.
    lazy: 'true',
    'transform.routerRoot': 'src/app',
    'transform.reactCompiler': 'true',
  });
  return `/dev/preview/entry.bundle?${query}`;
}

async function buildPanelScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['dev/panel/entry.tsx'],
    bundle: true,
    jsx: 'automatic',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Serves the app at `/` and the panel at `/preview`, and proxies the rest to the API and Metro. */
export async function startPreviewServer(config: RunnerConfig): Promise<Server> {
  const appTemplate = await readFile('dev/preview/index.html', 'utf8');
  const appPage = appTemplate.replace('BUNDLE_URL', getPreviewBundlePath(config.isRelease));
  const panelPage = await readFile('dev/panel/index.html', 'utf8');
  const panelScript = await buildPanelScript();

  const metroTarget = { target: `http://localhost:${config.metroPort}` };
  const proxy = createProxyServer();
  proxy.on('error', (_error, _request, response) => response.destroy());

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const url = request.url ?? '/';
    const send = (type: string, body: string) =>
      response.writeHead(200, { 'Content-Type': type }).end(body);

    if (url.startsWith(`${API_PREFIX}/`)) {
      request.url = url.slice(API_PREFIX.length);
      return proxy.web(request, response, { target: config.localApiUrl });
    }
    if (url === '/preview') return send('text/html', panelPage);
    if (url === '/panel.js') return send('text/javascript', panelScript);
    if (request.headers.accept?.includes('text/html')) return send('text/html', appPage);
    return proxy.web(request, response, metroTarget);
  }

  const server = createServer(handleRequest)
    .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, metroTarget))
    .listen(config.previewPort, 'localhost');
  await once(server, 'listening');
  return server;
}
