import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { createReportQueue } from '../services/reportQueue';
import { useIsOnline } from './ConnectivityContext';
import { useServices } from './ServicesContext';

const FLUSH_INTERVAL_MS = 30_000;

const ReportsContext = createContext(null);

/** @param {import('react').PropsWithChildren} props */
export function ReportsProvider({ children }) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [queue] = useState(() => createReportQueue(api));
  const reports = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  const queuedCount = reports.filter((report) => report.state === 'queued').length;
  const shouldFlush = isOnline && queuedCount > 0;

  useEffect(() => {
    // If storage is failing, the driver is told when they next try to save something.
    queue.restoreReports().catch(() => {});
  }, [queue]);

  useEffect(() => {
    if (!shouldFlush) {
      return undefined;
    }
    queue.flushReports();
    const timer = setInterval(queue.flushReports, FLUSH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, shouldFlush]);

  useOnForeground(() => {
    if (shouldFlush) {
      queue.flushReports();
    }
  });

  const { addReport, flushReports } = queue;
  return (
    <ReportsContext value={{ reports, queuedCount, addReport, flushReports }}>{children}</ReportsContext>
  );
}

/**
 * @returns {{ reports: import('../services/reportStorage').StoredReport[], queuedCount: number }
 *   & Pick<import('../services/reportQueue').ReportQueue, 'addReport' | 'flushReports'>}
 */
export function useReports() {
  return useContext(ReportsContext);
}
