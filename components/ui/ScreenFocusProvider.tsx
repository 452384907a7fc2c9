import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode } from 'react';

/** Like `useIsFocused`, but true outside a navigator, where that hook throws. */
export const ScreenFocusContext = createContext(true);

/** Navigators wrap each of their screens in it. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
