import { create } from 'zustand';

interface OverlayState {
  /** Ids of the open overlays, topmost last. */
  overlayIds: string[];
  /** True while the app is locked: a native modal would otherwise show above the lock. */
  isConcealed: boolean;
  /** Number of focused screens with controls at the bottom, which a toast must not cover. */
  footerCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  overlayIds: [],
  isConcealed: false,
  footerCount: 0,
}));

/** iOS presents one view controller at a time, and ignores a request made during a dismissal. */
const DISMISSAL_DELAY_MS = 120;

/** Runs an action that may open a sheet or a system picker, after the closing overlay is gone. */
export function runAfterDismissal(action: () => void): void {
  setTimeout(action, DISMISSAL_DELAY_MS);
}
