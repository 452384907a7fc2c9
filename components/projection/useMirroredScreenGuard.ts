import { useLayoutEffect } from 'react';

import { hideToast, useBackButton, useFeedbackStore } from '@/components/ui';
import { stopProjecting } from '@/domains/projection/audienceStore';

import { useAreControlsHidden } from './useProjection';

/**
 * While the class watches this device's own screen, only an error may show as a toast, and Android's
 * back button shows the controls instead of the previous screen.
 */
export function useMirroredScreenGuard(): void {
  const areControlsHidden = useAreControlsHidden();
  const toast = useFeedbackStore((state) => state.toast);

  // A layout effect removes the toast before it is painted.
  useLayoutEffect(() => {
    if (areControlsHidden && toast && !toast.isError) hideToast();
  }, [areControlsHidden, toast]);

  useBackButton(areControlsHidden, stopProjecting);
}
