import { createContext, useContext, useRef } from 'react';

const TutorialTargetsContext = createContext(null);

/** Shares the refs of the controls that the tutorial points at. */
export function TutorialTargetsProvider({ children }) {
  const addRef = useRef(null);
  const dropPinRef = useRef(null);
  const listRef = useRef(null);
  const fitAllRef = useRef(null);
  return (
    <TutorialTargetsContext value={{ addRef, dropPinRef, listRef, fitAllRef }}>
      {children}
    </TutorialTargetsContext>
  );
}

export function useTutorialTargets() {
  return useContext(TutorialTargetsContext);
}
