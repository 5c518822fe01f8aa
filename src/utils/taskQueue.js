/**
 * Creates a queue that runs async tasks one at a time, in order. A failed task does not stop the next.
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
