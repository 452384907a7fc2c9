import { create } from 'zustand';

/**
 * - `externalDisplay`: a second display shows the audience content, and the device shows the app.
 * - `mirrored`: the class sees the device's own screen (capture detected, or switched on manually).
 */
export type ProjectionMode = 'none' | 'externalDisplay' | 'mirrored';

interface DisplayState {
  isDisplayConnected: boolean;
  isScreenCaptured: boolean;
  isMirroringForced: boolean;
}

export const useDisplayStore = create<DisplayState>(() => ({
  isDisplayConnected: false,
  isScreenCaptured: false,
  isMirroringForced: false,
}));

function selectProjectionMode(state: DisplayState): ProjectionMode {
  if (state.isMirroringForced) return 'mirrored';
  // AirPlay and casting report a capture even while the display shows its own content.
  if (state.isDisplayConnected) return 'externalDisplay';
  return state.isScreenCaptured ? 'mirrored' : 'none';
}

export function useProjectionMode(): ProjectionMode {
  return useDisplayStore(selectProjectionMode);
}

export function getProjectionMode(): ProjectionMode {
  return selectProjectionMode(useDisplayStore.getState());
}
