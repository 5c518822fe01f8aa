import { createContext, useContext, useMemo, useState } from 'react';
import { useNow } from './ClockContext';

/** @typedef {import('../rules/stay').Stay} Stay */

const StayContext = createContext(null);

/**
 * Holds the planned stay until it has ended. It is not stored, so the app always opens on the present.
 * @param {import('react').PropsWithChildren} props
 */
export function StayProvider({ children }) {
  const now = useNow();
  const [plannedStay, setStay] = useState(null);

  const stay = plannedStay && plannedStay.endAt > now ? plannedStay : null;
  const value = useMemo(() => ({ stay, setStay }), [stay]);
  return <StayContext value={value}>{children}</StayContext>;
}

/** @returns {{ stay: Stay | null, setStay: (stay: Stay | null) => void }} */
export function useStay() {
  return useContext(StayContext);
}
