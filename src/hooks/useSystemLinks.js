import { useToast } from '../context/ToastContext';
import { openAppSettings, openDirections, openExactAlarmSettings } from '../services/systemLinks';

/**
 * Returns the links to other apps. Each shows a toast if the system cannot open it.
 * @returns {{
 *   openDirections: typeof openDirections,
 *   openAppSettings: typeof openAppSettings,
 *   openExactAlarmSettings: typeof openExactAlarmSettings,
 * }}
 */
export function useSystemLinks() {
  const showToast = useToast();
  const showMapsFailure = () => showToast('Couldn’t open a maps app');
  const showSettingsFailure = () => showToast('Couldn’t open your phone’s settings');

  return {
    openDirections: (destination, travelMode) =>
      openDirections(destination, travelMode).catch(showMapsFailure),
    openAppSettings: () => openAppSettings().catch(showSettingsFailure),
    openExactAlarmSettings: () => openExactAlarmSettings().catch(showSettingsFailure),
  };
}
