/**
 * Settles as `promise` does, or rejects if that takes longer than `timeoutMs`.
 * @template T
 * @param {Promise<T>} promise
 * @param {number} timeoutMs
 * @param {string} operationName Starts the error's message.
 * @returns {Promise<T>}
 */
export function rejectAfterTimeout(promise, timeoutMs, operationName) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
