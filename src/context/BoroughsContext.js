import { createContext, useContext, useEffect, useMemo } from 'react';
import { useRequest } from '../hooks/useRequest';
import { useStoredState } from '../hooks/useStoredState';
import { BOROUGH_LIST } from '../services/storedValues';
import { useServices } from './ServicesContext';

const BoroughsContext = createContext(null);

/**
 * Keeps a stored copy of the borough list, so that permits can be chosen offline.
 * @param {import('react').PropsWithChildren} props
 */
export function BoroughsProvider({ children }) {
  const { api } = useServices();
  const { data: fetchedList, hasFailed, retry } = useRequest(api.fetchBoroughs);
  const { value: storedList, updateValue } = useStoredState(BOROUGH_LIST);

  useEffect(() => {
    if (fetchedList) {
      // A storage failure costs only the offline copy.
      updateValue(() => fetchedList).catch(() => {});
    }
  }, [fetchedList, updateValue]);

  const boroughs = (fetchedList ?? storedList)?.boroughs ?? null;
  const value = useMemo(() => ({ boroughs, hasFailed, retry }), [boroughs, hasFailed, retry]);
  return <BoroughsContext value={value}>{children}</BoroughsContext>;
}

/**
 * @returns {{
 *   boroughs: import('../services/apiTypes').BoroughWithOutline[] | null,
 *   hasFailed: boolean,
 *   retry: () => void,
 * }}
 */
export function useBoroughs() {
  return useContext(BoroughsContext);
}
