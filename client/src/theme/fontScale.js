import { createContext, useContext } from 'react';

import { typography } from './tokens';

// The app applies the system's text size itself, so that a list knows its row heights before layout.

/** Content follows the system up to 200%. Bars and floating controls stop earlier, to leave room for it. */
const MAX_CONTENT_SCALE = 2;
const MAX_CONTROL_SCALE = 1.3;

const FontScaleContext = createContext(1);

export function FontScaleProvider({ scale, children }) {
  return <FontScaleContext value={Math.min(scale, MAX_CONTENT_SCALE)}>{children}</FontScaleContext>;
}

export function useFontScale() {
  return useContext(FontScaleContext);
}

export function useControlFontScale() {
  return Math.min(useFontScale(), MAX_CONTROL_SCALE);
}

/** Limits the text inside it to MAX_CONTROL_SCALE. */
export function ControlFontScale({ children }) {
  return <FontScaleProvider scale={useControlFontScale()}>{children}</FontScaleProvider>;
}

/** Whether side-by-side text should be stacked. */
export function useIsLargeText() {
  return useFontScale() > MAX_CONTROL_SCALE;
}

export function useTextStyle(variant) {
  const scale = useFontScale();
  const style = typography[variant];
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
