import type { AssetName, AssetReader } from '@/platform/assets';

/** Runs `load` on the first call and shares its result. A failed load is retried on the next call. */
export function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}

/**
 * Reads a generated text asset and returns the lines of each section. Sections are separated by a
 * blank line. The first one, which describes the format and the licences, is left out.
 */
export async function readSections(assets: AssetReader, name: AssetName): Promise<string[][]> {
  const text = new TextDecoder().decode(await assets.readBytes(name));
  return text
    .trimEnd()
    .split('\n\n')
    .slice(1)
    .map((section) => section.split('\n'));
}
