import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

/** The address at which a phone on the same network reaches this machine. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

export function readRunnerConfig() {
  const { values: flags } = parseArgs({
    options: {
      /** Reads NOAA itself instead of the stub. */
      live: { type: 'boolean', default: false },
      /** Drops the development database and model steps first. */
      fresh: { type: 'boolean', default: false },
      /** Serves the preview minified and without development checks. */
      release: { type: 'boolean', default: false },
    },
  });
  const { env } = process;
  const apiPort = (env.HTTP_LISTEN_ADDRESS ?? ':8080').split(':').at(-1);

  return {
    isRelease: flags.release,
    serverArguments: [...(flags.live ? ['-live'] : []), ...(flags.fresh ? ['-fresh'] : [])],
    // The server runs in its own directory, so a relative path would break.
    fixturesDirectory: env.NOAA_FIXTURES_DIRECTORY && resolve(env.NOAA_FIXTURES_DIRECTORY),
    localApiUrl: `http://127.0.0.1:${apiPort}`,
    phoneApiUrl: env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${apiPort}`,
    metroPort: Number(env.METRO_PORT ?? 8081),
    previewPort: Number(env.PREVIEW_PORT ?? 8082),
  };
}

export type RunnerConfig = ReturnType<typeof readRunnerConfig>;
