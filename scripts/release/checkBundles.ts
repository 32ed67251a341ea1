import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

const MAX_PLATFORM_BYTES = 35_000_000;
/** Source map paths are relative to the project, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|\/react-native-web\/|\/html2canvas/;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(1)} MB`;

/** Exports both release bundles, and checks their sources and sizes. */
export function checkBundles(temporaryDirectory: string): void {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
    project: PROJECT_DIRECTORY,
    temporary: temporaryDirectory,
  });
  const readJson = <Value>(file: string): Value =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getByteCount = (file: string) => statSync(path.join(outputDirectory, file)).size;

  for (const platform of ['ios', 'android'] as const) {
    const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    const bundleByteCount = getByteCount(bundle);
    const assetByteCount = sum(new Set(assets.map((asset) => asset.path)), getByteCount);
    const totalByteCount = bundleByteCount + assetByteCount;
    console.log(
      `${platform}: bundle ${formatMegabytes(bundleByteCount)} + assets ${formatMegabytes(assetByteCount)} = ${formatMegabytes(totalByteCount)}`,
    );
    assert(
      totalByteCount <= MAX_PLATFORM_BYTES,
      `The ${platform} export exceeds ${formatMegabytes(MAX_PLATFORM_BYTES)}`,
    );

    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    assert(
      sources.includes('/src/shell/Root.tsx'),
      `The ${platform} source map has an unexpected path format, such as ${sources.at(-1)}`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}
