import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `callback` each time the app returns to the foreground.
 * @param {() => void} callback
 * @returns {void}
 */
export function useOnForeground(callback) {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runCallback();
      }
    });
    return () => subscription.remove();
  }, []);
}
