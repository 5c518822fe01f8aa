/**
 * Holds a value in the form that React's useSyncExternalStore reads.
 * @template T
 * @param {T} initialValue
 * @returns {{
 *   subscribe: (listener: () => void) => () => void,
 *   getSnapshot: () => T,
 *   publish: (value: T) => void,
 *   hasSubscribers: () => boolean,
 * }}
 */
export function createObservable(initialValue) {
  const listeners = new Set();
  let snapshot = initialValue;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function publish(value) {
    snapshot = value;
    listeners.forEach((listener) => listener());
  }

  return { subscribe, publish, getSnapshot: () => snapshot, hasSubscribers: () => listeners.size > 0 };
}
