import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

/**
 * The insets of the whole window, for overlays. `useSafeAreaInsets` gives those of the screen, which
 * has none on the sides where it meets a navigation bar.
 */
export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext);
}
