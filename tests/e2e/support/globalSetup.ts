import type { FullConfig } from '@playwright/test';

/** Has Metro build the bundle once, so that the first test does not spend its timeout on it. */
export default async function buildPreviewBundle(config: FullConfig) {
  const { baseURL } = config.projects[0].use;
  const page = await fetch(baseURL, { headers: { accept: 'text/html' } });
  const [, bundlePath] = (await page.text()).match(/<script src="([^"]+)"/);
  const bundle = await fetch(baseURL + bundlePath);
  if (!bundle.ok) throw new Error(`Bundling failed with status ${bundle.status}: ${await bundle.text()}`);
}
