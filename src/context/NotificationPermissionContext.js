import { createContext, useContext, useEffect, useState } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { useServices } from './ServicesContext';

const NotificationPermissionContext = createContext(null);

/** @param {import('react').PropsWithChildren} props */
export function NotificationPermissionProvider({ children }) {
  const { notifications } = useServices();
  const [permissionStatus, setPermissionStatus] = useState(null);

  useEffect(() => {
    notifications.getPermission().then(setPermissionStatus);
  }, [notifications]);

  // The driver may have changed it in the system settings.
  useOnForeground(() => notifications.getPermission().then(setPermissionStatus));

  async function requestPermission() {
    const result = await notifications.requestPermission();
    setPermissionStatus(result);
    return result === 'granted';
  }

  return (
    <NotificationPermissionContext value={{ permissionStatus, requestPermission }}>
      {children}
    </NotificationPermissionContext>
  );
}

/**
 * `permissionStatus` is null until it has been read. `requestPermission` resolves to whether it is granted.
 * @returns {{
 *   permissionStatus: import('../services/notifications').NotificationPermission | null,
 *   requestPermission: () => Promise<boolean>,
 * }}
 */
export function useNotificationPermission() {
  return useContext(NotificationPermissionContext);
}
