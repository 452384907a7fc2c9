import { useEffect } from 'react';

import { useServices } from './services';

let requestCount = 0;

/** Blanks captures and the app switcher's picture on Android, while any caller is active. */
export function useSecureScreen(isActive: boolean): void {
  const { externalDisplay } = useServices();
  useEffect(() => {
    if (!isActive) return;
    requestCount++;
    externalDisplay.setScreenSecure(true);
    return () => {
      requestCount--;
      externalDisplay.setScreenSecure(requestCount > 0);
    };
  }, [externalDisplay, isActive]);
}
