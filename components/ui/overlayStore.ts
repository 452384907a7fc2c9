import { create } from 'zustand';

interface OverlayState {
  /** Ids of the open overlays, topmost last. */
  overlayIds: string[];
  /** True while the app is locked. Open overlays are invisible, and new ones wait. */
  isConcealed: boolean;
  /** Number of focused screens with controls at the bottom, which a toast must not cover. */
  footerCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  overlayIds: [],
  isConcealed: false,
  footerCount: 0,
}));

/**
 * Adds `overlayId` to `overlayIds` as soon as the app is unlocked and only the `depth` overlays that
 * enclose it are open: iOS never shows a modal that is presented beside another one. The returned
 * function withdraws the request.
 */
export function requestPresentation(overlayId: string, depth: number): () => void {
  const unsubscribe = useOverlayStore.subscribe(presentIfPossible);
  function presentIfPossible(): void {
    const { overlayIds, isConcealed } = useOverlayStore.getState();
    if (isConcealed || overlayIds.length !== depth) return;
    unsubscribe();
    useOverlayStore.setState({ overlayIds: [...overlayIds, overlayId] });
  }
  presentIfPossible();
  return () => {
    unsubscribe();
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
  };
}

/** iOS presents one view controller at a time, and ignores a request made during a dismissal. */
const DISMISSAL_DELAY_MS = 120;

/** Runs an action that may open a sheet or a system picker, after the closing overlay is gone. */
export function runAfterDismissal(action: () => void): void {
  setTimeout(action, DISMISSAL_DELAY_MS);
}
