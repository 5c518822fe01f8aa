import { useToast } from '../../context/ToastContext';
import { useStoredState } from '../../hooks/useStoredState';
import { RECENT_SEARCHES } from '../../services/storedValues';

const MAX_RECENT_COUNT = 10;

/** @typedef {import('../../services/storedValues').RecentSearch} RecentSearch */

function isSamePlace(first, second) {
  return first.label === second.label && first.lat === second.lat && first.lng === second.lng;
}

/**
 * @returns {{
 *   recentSearches: RecentSearch[],
 *   isLoaded: boolean,
 *   addRecentSearch: (search: Omit<RecentSearch, 'at'>) => void,
 *   clearRecentSearches: () => void,
 * }}
 */
export function useRecentSearches() {
  const { value: recentSearches, isLoaded, updateValue } = useStoredState(RECENT_SEARCHES);
  const showToast = useToast();

  function storeSearches(searches) {
    updateValue(() => searches).catch(() => showToast('Couldn’t update your recent searches'));
  }

  function addRecentSearch(search) {
    const otherSearches = recentSearches.filter((recent) => !isSamePlace(recent, search));
    storeSearches([{ ...search, at: new Date().toISOString() }, ...otherSearches].slice(0, MAX_RECENT_COUNT));
  }

  return { recentSearches, isLoaded, addRecentSearch, clearRecentSearches: () => storeSearches([]) };
}
