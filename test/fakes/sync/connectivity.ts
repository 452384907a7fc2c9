import type { Connectivity } from '@/core/ports/sync';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** It does not affect the fake store, which accepts writes while offline as real providers do. */
export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      for (const listener of [...listeners]) listener(isOnline);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
