import { useEffect, useState, useSyncExternalStore } from 'react';
import { readValue, writeValue } from '../services/storage';
import { createObservable } from '../utils/observable';
import { createTaskQueue } from '../utils/taskQueue';

function createValueStore({ key, schema, defaultValue }) {
  const { subscribe, getSnapshot, publish } = createObservable({ value: defaultValue, isLoaded: false });
  const enqueueTask = createTaskQueue();

  function restoreValue() {
    return enqueueTask(async () => {
      publish({ value: (await readValue(key, schema)) ?? defaultValue, isLoaded: true });
    });
  }

  function updateValue(getNextValue) {
    return enqueueTask(async () => {
      const value = getNextValue(getSnapshot().value);
      if (value !== getSnapshot().value) {
        await writeValue(key, value);
        publish({ value, isLoaded: true });
      }
    });
  }

  return { subscribe, getSnapshot, restoreValue, updateValue };
}

/**
 * Keeps state in the phone's storage. Updates run in order and show only once stored, so the screen
 * never claims a save that failed; `updateValue` rejects in that case.
 * @template T
 * @param {import('../services/storedValues').StoredValue<T>} storedValue
 * @returns {{ value: T, isLoaded: boolean, updateValue: (getNextValue: (value: T) => T) => Promise<void> }}
 */
export function useStoredState(storedValue) {
  const [store] = useState(() => createValueStore(storedValue));
  const state = useSyncExternalStore(store.subscribe, store.getSnapshot);

  useEffect(() => {
    store.restoreValue();
  }, [store]);

  return { ...state, updateValue: store.updateValue };
}
