import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{store, actions, services}`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useActions() {
  return useContext(AppContext).actions;
}

/** Subscribes to `selector(state, argument)`. */
export function useSelector(selector, argument) {
  return useStore(useContext(AppContext).store, (state) => selector(state, argument));
}
