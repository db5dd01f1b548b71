import * as fs from '@dr.pogodin/react-native-fs';
import { createFileSystem } from '../../../src/services/native/fileSystem';

// Follows the library: unlink and readdir reject for a missing path, and
// moveFile rejects for an existing destination, as on iOS.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const rejectIf = async isInvalid => {
    if (isInvalid) {
      throw new Error('File operation failed');
    }
  };
  return {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    downloadFile: jest.fn(),
    getFSInfo: jest.fn(),
    mkdir: jest.fn(),
    exists: async path => files.has(path),
    readdir: path => rejectIf(!files.has(path)),
    readFile: async path => files.get(path),
    writeFile: async (path, text) => files.set(path, text),
    unlink: path => rejectIf(!files.delete(path)),
    moveFile: async (source, destination) => {
      await rejectIf(!files.has(source) || files.has(destination));
      files.set(destination, files.get(source));
      files.delete(source);
    },
  };
});

const fileSystem = createFileSystem();
const downloadImage = () =>
  fileSystem.downloadFile('https://media.test/0', 'books/a/0.webp');

const mockDownload = settle =>
  fs.downloadFile.mockImplementation(options => {
    fs.files.set(options.toFile, 'body');
    return { jobId: 1, promise: settle(options) };
  });

beforeEach(() => {
  fs.files.clear();
  fs.getFSInfo.mockResolvedValue({ freeSpace: 10 ** 9 });
  mockDownload(async () => ({ statusCode: 200 }));
});

test('moves a complete download into the document directory', async () => {
  await downloadImage();
  expect([...fs.files.keys()]).toEqual(['/documents/media/books/a/0.webp']);
});

test('excludes downloads from backup', async () => {
  await downloadImage();
  expect(fs.mkdir).toHaveBeenLastCalledWith('/documents/media/books/a', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  [403, 'url_expired'],
  [404, 'file_missing'],
  [500, 'interrupted'],
])('rejects status %s as %s and keeps no file', async (statusCode, code) => {
  mockDownload(async () => ({ statusCode }));
  await expect(downloadImage()).rejects.toMatchObject({ code });
  expect(fs.files.size).toBe(0);
});

test('keeps no partial file after a dropped connection', async () => {
  mockDownload(() => Promise.reject(new Error('Connection reset')));
  await expect(downloadImage()).rejects.toMatchObject({ code: 'interrupted' });
  expect(fs.files.size).toBe(0);
});

test('rejects a download that iOS leaves waiting to resume', async () => {
  mockDownload(({ resumable }) => new Promise(() => resumable({ jobId: 1 })));
  await expect(downloadImage()).rejects.toMatchObject({ code: 'interrupted' });
});

test('reports a failure with little free space as disk_full', async () => {
  mockDownload(() => Promise.reject(new Error('Write failed')));
  fs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
  await expect(downloadImage()).rejects.toMatchObject({ code: 'disk_full' });
});

test('replaces an existing text file', async () => {
  await fileSystem.writeText('a.json', 'first');
  await fileSystem.writeText('a.json', 'second');
  expect(await fileSystem.readText('a.json')).toBe('second');
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('books')).toEqual([]);
});

test('removes a missing path without an error', async () => {
  await expect(fileSystem.remove('books/a')).resolves.toBeUndefined();
});
