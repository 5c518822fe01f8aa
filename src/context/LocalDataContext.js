import { createContext, useContext, useEffect, useState } from 'react';
import { clearStorage } from '../services/storage';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const LocalDataContext = createContext(null);

/**
 * Clears local data. Its children are unmounted meanwhile, so that none writes its state back, and
 * then start again from empty storage, which creates a new install id.
 * @param {import('react').PropsWithChildren} props
 */
export function LocalDataProvider({ children }) {
  const { notifications } = useServices();
  const showToast = useToast();
  const [phase, setPhase] = useState('initial');

  useEffect(() => {
    if (phase !== 'clearing') {
      return;
    }
    notifications
      .cancelReminder()
      .then(clearStorage)
      .then(() => showToast('Local data cleared'))
      .catch(() => showToast('Couldn’t clear your data. Please try again.'))
      .finally(() => setPhase('cleared'));
  }, [phase, notifications, showToast]);

  const value = { wasCleared: phase === 'cleared', clearLocalData: () => setPhase('clearing') };
  return <LocalDataContext value={value}>{phase !== 'clearing' && children}</LocalDataContext>;
}

/** @returns {{ wasCleared: boolean, clearLocalData: () => void }} */
export function useLocalData() {
  return useContext(LocalDataContext);
}
