import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../context/ConnectivityContext';
import { useOnForeground } from './useOnForeground';

/**
 * Calls `callback` whenever a request has a new chance to succeed: on mount, on reconnection and
 * on return to the foreground. It is not called while the device is offline.
 * @param {() => void} callback
 * @returns {void}
 */
export function useOnResume(callback) {
  const isOnline = useIsOnline();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (isOnline) {
      runCallback();
    }
  }, [isOnline]);

  useOnForeground(() => {
    if (isOnline) {
      callback();
    }
  });
}
