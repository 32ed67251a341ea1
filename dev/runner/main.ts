import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildMapPage } from '../../scripts/build-map-page';
import { readRunnerConfig } from './config';
import { findMissingPrerequisite } from './prerequisites';
import { startPreviewServer } from './previewServer';

const SERVER_BINARY = resolve('.data/bin/development-server');
const EXPO_CLI_ARGUMENTS = [
  '--require',
  './dev/runner/node20Polyfill.cjs',
  'node_modules/expo/bin/cli',
];
const POLL_INTERVAL_MS = 250;

const config = readRunnerConfig();
const shutdown = new AbortController();

/** Runs a long-lived process. When one ends, all the others are stopped. */
async function runProcess(command: string, commandArguments: string[], options: SpawnOptions) {
  const child = spawn(command, commandArguments, { ...options, stdio: 'inherit' });
  shutdown.signal.addEventListener('abort', () => child.kill());
  await once(child, 'exit');
  if (!shutdown.signal.aborted) process.exitCode = child.exitCode ?? 1;
  shutdown.abort();
}

/** Resolves to false when the runner stops first. */
async function waitUntilServing(url: string): Promise<boolean> {
  while (!shutdown.signal.aborted) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function main() {
  const problem = findMissingPrerequisite();
  if (problem) throw new Error(problem);

  console.log('Building the server and the map page…');
  execFileSync('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: 'server', stdio: 'inherit' });
  await buildMapPage();

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());
  const server = runProcess(SERVER_BINARY, config.serverArguments, {
    cwd: 'server',
    env: { ...process.env, NOAA_FIXTURES_DIRECTORY: config.fixturesDirectory },
  });
  if (!(await waitUntilServing(`${config.localApiUrl}/readyz`))) return;

  const metro = runProcess(
    process.execPath,
    [...EXPO_CLI_ARGUMENTS, 'start', '--go', '--port', String(config.metroPort)],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: config.phoneApiUrl },
    },
  );
  if (!(await waitUntilServing(`http://localhost:${config.metroPort}/status`))) return;

  const previewServer = await startPreviewServer(config);
  console.log(`\nBrowser preview: http://localhost:${config.previewPort}/preview`);
  console.log(`API for the phone: ${config.phoneApiUrl}\n`);

  await Promise.all([server, metro]);
  previewServer.closeAllConnections();
  previewServer.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  shutdown.abort();
});
