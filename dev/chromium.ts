import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  return directories.map((directory) => join(directory, 'chromium')).find(existsSync);
}

/** CHROMIUM_PATH, else `chromium` on PATH, else the build that Playwright installed. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  // Machines without a GPU draw WebGL in software.
  args: ['--enable-unsafe-swiftshader'],
};
