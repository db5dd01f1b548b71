import * as fs from '@dr.pogodin/react-native-fs';
import DownloadError from '../DownloadError';

const ROOT_DIRECTORY = `${fs.DocumentDirectoryPath}/media`;
const CONNECTION_TIMEOUT_MS = 15000;
const MIN_FREE_BYTES = 20 * 1024 * 1024;

const resolvePath = path => `${ROOT_DIRECTORY}/${path}`;

const removeIfPresent = async absolutePath => {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
};

const downloadToFile = (fromUrl, toFile) =>
  new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // iOS calls this after a dropped connection and never settles the promise.
      resumable: reject,
    }).promise.then(resolve, reject);
  });

/**
 * Private files that are excluded from backup. Paths are relative, because the
 * document directory changes when iOS updates the app. A write is atomic, and
 * rejects with a DownloadError.
 */
export const createFileSystem = () => {
  let writeCount = 0;

  const writeAtomically = async (path, writeTemporaryFile) => {
    const temporaryPath = `${fs.CachesDirectoryPath}/${Date.now()}-${++writeCount}.tmp`;
    const absolutePath = resolvePath(path);
    try {
      await writeTemporaryFile(temporaryPath);
      await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
        NSURLIsExcludedFromBackupKey: true,
      });
      // iOS does not move a file onto an existing one.
      await removeIfPresent(absolutePath);
      await fs.moveFile(temporaryPath, absolutePath);
    } catch (error) {
      await removeIfPresent(temporaryPath);
      if (error instanceof DownloadError) {
        throw error;
      }
      // The platforms share no error code for a full disk.
      const { freeSpace } = await fs.getFSInfo();
      const code = freeSpace < MIN_FREE_BYTES ? 'disk_full' : 'interrupted';
      throw new DownloadError(code, path);
    }
  };

  return {
    /** The URI for an Image or the audio player. Do not store it. */
    getUri: path => `file://${resolvePath(path)}`,

    hasFile: path => fs.exists(resolvePath(path)),

    /** The names in a directory; empty when it does not exist. */
    listDirectory: async path =>
      (await fs.exists(resolvePath(path))) ? fs.readdir(resolvePath(path)) : [],

    readText: path => fs.readFile(resolvePath(path), 'utf8'),

    writeText: (path, text) =>
      writeAtomically(path, temporaryPath =>
        fs.writeFile(temporaryPath, text, 'utf8'),
      ),

    downloadFile: (url, path) =>
      writeAtomically(path, async temporaryPath => {
        // The library resolves for every HTTP status.
        const { statusCode } = await downloadToFile(url, temporaryPath);
        if (statusCode !== 200) {
          throw DownloadError.fromStatus(statusCode, path);
        }
      }),

    /** Removes a file or a directory tree, if it exists. */
    remove: path => removeIfPresent(resolvePath(path)),
  };
};
