import { addEventListener, configure } from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useState } from 'react';

// By default NetInfo polls a Google URL on iOS to test reachability.
configure({ reachabilityShouldRun: () => false });

const ConnectivityContext = createContext(true);

/** @param {import('react').PropsWithChildren} props */
export function ConnectivityProvider({ children }) {
  const [isOnline, setIsOnline] = useState(true);

  // isConnected is null while the state is unknown.
  useEffect(() => addEventListener(({ isConnected }) => setIsOnline(isConnected !== false)), []);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

/** @returns {boolean} Whether the device has a network connection. */
export function useIsOnline() {
  return useContext(ConnectivityContext);
}
