import { useFocusEffect } from 'expo-router';

import { useOverlayStore } from './overlayStore';

function registerFooter(): () => void {
  useOverlayStore.setState(({ footerCount }) => ({ footerCount: footerCount + 1 }));
  return () => useOverlayStore.setState(({ footerCount }) => ({ footerCount: footerCount - 1 }));
}

/** Lifts toasts above the buttons at the bottom of its screen, while that screen is focused. */
export function ToastClearance(): null {
  useFocusEffect(registerFooter);
  return null;
}
