import { BoroughsProvider } from './BoroughsContext';
import { ClockProvider } from './ClockContext';
import { ConnectivityProvider } from './ConnectivityContext';
import { LocalDataProvider } from './LocalDataContext';
import { DeviceLocationProvider } from './DeviceLocationContext';
import { NotificationPermissionProvider } from './NotificationPermissionContext';
import { ParkedSpotProvider } from './ParkedSpotContext';
import { PermitsProvider } from './PermitsContext';
import { ReportsProvider } from './ReportsContext';
import { ServicesContext } from './ServicesContext';
import { StayProvider } from './StayContext';
import { TileProvider } from './TileContext';
import { ToastProvider } from './ToastContext';

// Outermost first. Each may use those above it. Those below LocalDataProvider restart when data is cleared.
const PROVIDERS = [
  ToastProvider,
  ClockProvider,
  ConnectivityProvider,
  DeviceLocationProvider,
  NotificationPermissionProvider,
  LocalDataProvider,
  TileProvider,
  BoroughsProvider,
  ReportsProvider,
  StayProvider,
  PermitsProvider,
  ParkedSpotProvider,
];

/** @param {import('react').PropsWithChildren<{ services: import('./ServicesContext').Services }>} props */
export function AppProviders({ services, children }) {
  const tree = PROVIDERS.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
  return <ServicesContext value={services}>{tree}</ServicesContext>;
}
