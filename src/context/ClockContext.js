import { createContext, useContext, useEffect, useState } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { MINUTE_MS, truncateToMinute } from '../rules/londonTime';

const ClockContext = createContext(null);

function readCurrentMinute() {
  return truncateToMinute(new Date());
}

/**
 * Ticks on the minute and on return to the foreground.
 * @param {import('react').PropsWithChildren} props
 */
export function ClockProvider({ children }) {
  const [now, setNow] = useState(readCurrentMinute);

  useOnForeground(() => setNow(readCurrentMinute()));

  useEffect(() => {
    const timer = setTimeout(() => setNow(readCurrentMinute()), now.getTime() + MINUTE_MS - Date.now());
    return () => clearTimeout(timer);
  }, [now]);

  return <ClockContext value={now}>{children}</ClockContext>;
}

/** @returns {Date} The start of the current minute. */
export function useNow() {
  return useContext(ClockContext);
}
