/** Checks the production variant without a native SDK. Writes only to a temporary directory. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './release/checkBundles';
import { checkNativeProjects } from './release/checkNativeProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'offing-release-'));
try {
  checkNativeProjects(temporaryDirectory);
  checkBundles(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
