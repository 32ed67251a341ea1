import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs Expo's CLI for the production variant. Throws when the command fails. */
export function runExpo(
  cliArguments: string[],
  directories: { project: string; temporary: string },
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: directories.project,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.invalid',
      EXPO_OFFLINE: '1',
      // Metro's cache lives here, so a later build cannot reuse the address above.
      TMPDIR: directories.temporary,
    },
  });
}
