import {createContext, useContext} from 'react';

export const AppContext = createContext(null);

export function useStore() {
  return useContext(AppContext).store;
}

export function useServices() {
  return useContext(AppContext).services;
}

/** True in the companion web app, which requires an account and does not record. */
export function useIsCompanion() {
  return useContext(AppContext).isCompanion;
}
