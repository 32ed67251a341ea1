import { request, type FullConfig } from '@playwright/test';

import { getPreviewBundlePath } from '../../../dev/runner/previewServer';

/** Has Metro build the bundle once, so that the first test does not spend its timeout on it. */
export default async function buildPreviewBundle(config: FullConfig) {
  const context = await request.newContext({ baseURL: config.projects[0].use.baseURL });
  const response = await context.get(getPreviewBundlePath(true), { timeout: 900_000 });
  if (!response.ok()) {
    throw new Error(`Bundling failed with status ${response.status()}: ${await response.text()}`);
  }
  await context.dispose();
}
