import { OperatorError } from '../OperatorError.js';

/** A response that cannot be used. */
export class DownloadError extends OperatorError {
  name = 'DownloadError';

  /**
   * @param {string} message
   * @param {object} [options]
   * @param {boolean} [options.isPermanent] True if repeating the request cannot succeed.
   * @param {number} [options.retryAfterMs] The delay that the server asked for.
   */
  constructor(message, { isPermanent = false, retryAfterMs = 0 } = {}) {
    super(message);
    this.isPermanent = isPermanent;
    this.retryAfterMs = retryAfterMs;
  }
}
