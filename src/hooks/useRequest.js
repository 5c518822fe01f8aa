import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../context/ConnectivityContext';
import { useOnForeground } from './useOnForeground';

/**
 * Runs a request, and again when it changes, on reconnection, on return to the foreground and on `retry`.
 * Data stays available while the same request is repeated, also if the repetition fails.
 * @template T
 * @param {() => Promise<T>} sendRequest A stable function.
 * @returns {{ data: T | null, hasFailed: boolean, retry: () => void }}
 */
export function useRequest(sendRequest) {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [success, setSuccess] = useState(null);
  const [failure, setFailure] = useState(null);
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);

  useOnForeground(retry);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    let isCurrent = true;
    sendRequest().then(
      (data) => isCurrent && setSuccess({ sendRequest, data }),
      () => isCurrent && setFailure({ sendRequest, attemptCount }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sendRequest, attemptCount, isOnline]);

  const data = success?.sendRequest === sendRequest ? success.data : null;
  const hasFailed =
    data === null && failure?.sendRequest === sendRequest && failure.attemptCount === attemptCount;
  return { data, hasFailed, retry };
}
