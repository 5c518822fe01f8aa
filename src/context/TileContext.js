import { createContext, useContext, useState } from 'react';
import { useOnResume } from '../hooks/useOnResume';
import { createTileStore } from '../services/tileStore';
import { useServices } from './ServicesContext';

const TileContext = createContext(null);

/** @param {import('react').PropsWithChildren} props */
export function TileProvider({ children }) {
  const { api } = useServices();
  const [tileStore] = useState(() => createTileStore(api));

  useOnResume(tileStore.refreshTiles);

  return <TileContext value={tileStore}>{children}</TileContext>;
}

/** @returns {import('../services/tileStore').TileStore} */
export function useTileStore() {
  return useContext(TileContext);
}
