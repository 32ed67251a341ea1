import type { FileDirectory, FileEntry } from '@/platform/files';

interface BoundedCache {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keys must differ in their letters, digits, dots or minus signs. */
function toFileName(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]+/g, '_');
}

/**
 * Stores text in files and evicts the least recently used ones above `maxByteCount`.
 * The files of `listPinnedKeys` are never evicted and do not count toward that bound.
 */
export function createBoundedCache(
  directory: FileDirectory,
  maxByteCount: number,
  listPinnedKeys: () => string[] = () => [],
): BoundedCache {
  const readTimes = new Map<string, number>();
  const getUseTime = (file: FileEntry) => Math.max(file.modifiedAt, readTimes.get(file.name) ?? 0);

  async function evictFiles(): Promise<void> {
    const pinnedNames = new Set(listPinnedKeys().map(toFileName));
    const files = (await directory.list()).filter((file) => !pinnedNames.has(file.name));
    files.sort((first, second) => getUseTime(second) - getUseTime(first));
    let byteCount = 0;
    for (const file of files) {
      byteCount += file.byteCount;
      if (byteCount > maxByteCount) await directory.remove(file.name);
    }
  }

  return {
    getItem(key) {
      readTimes.set(toFileName(key), Date.now());
      return directory.readText(toFileName(key));
    },

    async setItem(key, text) {
      try {
        await directory.writeText(toFileName(key), text);
        await evictFiles();
      } catch (error) {
        // A full disk costs the offline copy, not the data on screen.
        console.warn('Cache write failed', error);
      }
    },

    removeItem: (key) => directory.remove(toFileName(key)),
  };
}
