import { OperatorError } from '../OperatorError.js';
import { removeControlCharacters } from './terminalText.js';

/** An input file that cannot be used. The message names the file and the cause. */
export class FileError extends OperatorError {
  name = 'FileError';

  /**
   * @param {string} filePath
   * @param {string} cause
   */
  constructor(filePath, cause) {
    super(removeControlCharacters(`${filePath}: ${cause}`));
  }
}
