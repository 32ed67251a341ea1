import type { FileDirectory, FileEntry } from '@/platform/files';

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export function openPreviewCacheDirectory(directoryName: string): FileDirectory {
  const opening = caches.open(directoryName);
  const getUrl = (name: string) => `/files/${name}`;

  return {
    async readText(name) {
      const response = await (await opening).match(getUrl(name));
      return response ? response.text() : null;
    },

    async writeText(name, text) {
      const entry: FileEntry = { name, byteCount: text.length, modifiedAt: Date.now() };
      await (
        await opening
      ).put(getUrl(name), new Response(text, { headers: { entry: JSON.stringify(entry) } }));
    },

    async remove(name) {
      await (await opening).delete(getUrl(name));
    },

    async list() {
      const responses = await (await opening).matchAll();
      return responses.map(
        (response) => JSON.parse(response.headers.get('entry') ?? '') as FileEntry,
      );
    },
  };
}
