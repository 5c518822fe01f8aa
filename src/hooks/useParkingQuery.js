import { useMemo } from 'react';
import { useNow } from '../context/ClockContext';
import { usePermits } from '../context/PermitsContext';
import { useStay } from '../context/StayContext';

/**
 * @returns {import('../rules/evaluator').ParkingQuery} The time and the driver that the map shows.
 */
export function useParkingQuery() {
  const now = useNow();
  const { stay } = useStay();
  const { permits } = usePermits();
  return useMemo(() => ({ now, stay, permits }), [now, stay, permits]);
}
