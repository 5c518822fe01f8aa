import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { MINUTE_MS } from '../rules/londonTime';
import { moveStayToPresent } from '../rules/stay';
import { useNow } from './ClockContext';

/** @typedef {import('../rules/stay').Stay} Stay */

// A driver who returns to the app later than this expects the present, and could misread a planned green.
const MAX_PLAN_AGE_MS = 30 * MINUTE_MS;

const StayContext = createContext(null);

/**
 * Holds the planned stay. It is not stored, so the app always opens on the present.
 * @param {import('react').PropsWithChildren} props
 */
export function StayProvider({ children }) {
  const now = useNow();
  const [plan, setPlan] = useState(null);
  const setStay = useCallback((stay) => setPlan(stay && { stay, createdAtMs: Date.now() }), []);

  useOnForeground(() => {
    if (plan && Date.now() - plan.createdAtMs > MAX_PLAN_AGE_MS) {
      setPlan(null);
    }
  });

  const value = useMemo(
    () => ({ stay: plan && moveStayToPresent(plan.stay, now), setStay }),
    [plan, now, setStay],
  );
  return <StayContext value={value}>{children}</StayContext>;
}

/** @returns {{ stay: Stay | null, setStay: (stay: Stay | null) => void }} */
export function useStay() {
  return useContext(StayContext);
}
