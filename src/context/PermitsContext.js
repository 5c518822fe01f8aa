import { createContext, useContext } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { PERMITS } from '../services/storedValues';
import { useToast } from './ToastContext';

/** @typedef {import('../rules/exemptions').Permits} Permits */

const PermitsContext = createContext(null);

/**
 * Renders its children only once the permits are read, because the reminder depends on them.
 * @param {import('react').PropsWithChildren} props
 */
export function PermitsProvider({ children }) {
  const { value: permits, isLoaded, updateValue } = useStoredState(PERMITS);
  const showToast = useToast();

  function changePermits(getChanges) {
    return updateValue((current) => ({ ...current, ...getChanges(current) })).catch(() =>
      showToast('Couldn’t save your permits. Your phone’s storage may be full.'),
    );
  }

  return <PermitsContext value={{ permits, changePermits }}>{isLoaded && children}</PermitsContext>;
}

/** @returns {{ permits: Permits, changePermits: (getChanges: (permits: Permits) => Partial<Permits>) => Promise<void> }} */
export function usePermits() {
  return useContext(PermitsContext);
}
