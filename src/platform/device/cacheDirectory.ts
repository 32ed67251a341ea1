import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory } from '../files';

export function openDeviceCacheDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.cache, directoryName);

  return {
    async readText(name) {
      const file = new File(directory, name);
      return file.exists ? file.text() : null;
    },

    async writeText(name, text) {
      // The system can purge the cache at any time.
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, `${randomUUID()}.tmp`);
      await temporaryFile.write(text);
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },

    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },

    async list() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          byteCount: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    },
  };
}
