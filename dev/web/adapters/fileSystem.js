import { delMany, entries, get, set } from 'idb-keyval';
import DownloadError from '../../../src/services/DownloadError';

/** Keeps files in IndexedDB, so downloads survive a reload. */
export const loadFileSystem = async () => {
  const urisByPath = new Map(
    (await entries()).map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  const listPaths = directory =>
    [...urisByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  const writeBlob = async (path, blob) => {
    await set(path, blob).catch(() => {
      throw new DownloadError('disk_full', path);
    });
    urisByPath.set(path, URL.createObjectURL(blob));
  };

  return {
    getUri: path => urisByPath.get(path) ?? 'data:,',
    hasFile: async path => urisByPath.has(path),
    listDirectory: async directory => [
      ...new Set(
        listPaths(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    readText: async path => (await get(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    downloadFile: async (url, path) => {
      const throwInterrupted = () => {
        throw new DownloadError('interrupted', path);
      };
      // A response that an <img> cached has no CORS header.
      const response = await fetch(url, { cache: 'no-store' }).catch(
        throwInterrupted,
      );
      if (response.status !== 200) {
        throw DownloadError.fromStatus(response.status, path);
      }
      await writeBlob(path, await response.blob().catch(throwInterrupted));
    },
    remove: async path => {
      const paths = [path, ...listPaths(path)];
      await delMany(paths);
      paths.forEach(filePath => urisByPath.delete(filePath));
    },
  };
};
