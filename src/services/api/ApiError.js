/**
 * The error of every failed API call. `code` is the server's error code, or `timeout` or
 * `offline` when no response arrived, in which case `status` is null.
 */
export class ApiError extends Error {
  constructor({
    code,
    message = code,
    status = null,
    fields = {},
    retryAfterSeconds = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    /** @type {Record<string, string[]>} */
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A rejection handler for a deletion that another device, or an attempt that timed out, has done. */
export const ignoreNotFound = error => {
  if (error.code !== 'not_found') {
    throw error;
  }
};
