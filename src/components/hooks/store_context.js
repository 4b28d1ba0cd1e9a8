import {createContext, useContext} from 'react';
import {getEnv} from 'mobx-state-tree';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

export function useServices() {
  return getEnv(useStore());
}
