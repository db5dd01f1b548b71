/** The reason that `fileSystem` could not store a file. */
export default class DownloadError extends Error {
  /**
   * @param {'url_expired' | 'file_missing' | 'disk_full' | 'interrupted'} code
   * @param {string} path
   */
  constructor(code, path) {
    super(`Storing path=${path} failed with code=${code}`);
    this.name = 'DownloadError';
    this.code = code;
  }

  /** Builds the error for an HTTP response whose `status` is not 200. */
  static fromStatus(status, path) {
    const codesByStatus = { 403: 'url_expired', 404: 'file_missing' };
    return new DownloadError(codesByStatus[status] ?? 'interrupted', path);
  }
}
