import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { readLocation } from '../services/location';

/** @typedef {import('../services/location').LocationState} LocationState */

const DeviceLocationContext = createContext(null);

/** @param {import('react').PropsWithChildren} props */
export function DeviceLocationProvider({ children }) {
  const [location, setLocation] = useState({ status: 'locating', position: null });

  useEffect(() => {
    readLocation({ shouldPrompt: false }).then(setLocation);
  }, []);

  useOnForeground(() => readLocation({ shouldPrompt: false }).then(setLocation));

  const requestLocation = useCallback(async () => {
    setLocation((current) => ({ ...current, status: 'locating' }));
    const result = await readLocation({ shouldPrompt: true });
    setLocation(result);
    return result;
  }, []);

  const value = useMemo(() => ({ location, requestLocation }), [location, requestLocation]);
  return <DeviceLocationContext value={value}>{children}</DeviceLocationContext>;
}

/**
 * `requestLocation` prompts for permission if necessary and reads a fresh position.
 * @returns {{ location: LocationState, requestLocation: () => Promise<LocationState> }}
 */
export function useDeviceLocation() {
  return useContext(DeviceLocationContext);
}
