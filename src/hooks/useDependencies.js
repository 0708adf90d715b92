import { createContext, useContext } from 'react';

export const DependenciesContext = createContext(null);

/** Returns every adapter and the open `database`. */
export function useDependencies() {
  return useContext(DependenciesContext);
}
