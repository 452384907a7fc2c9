import { useCallback, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useFreezable } from '@/components/projection/freeze';
import { showError } from '@/components/ui';
import { useDatabase, useServices } from '@/core/services';
import { createInkEditor, type EditorOptions, type InkEditor } from '@/domains/ink/editor';
import type { Rect } from '@/domains/ink/geometry';
import { liveInk } from '@/domains/ink/liveInk';
import type { SurfaceContent } from '@/domains/ink/model';
import { getSurfaceStore } from '@/domains/ink/surfaceStore';

/** Returns a function of stable identity that calls the latest `callback`. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: ((...parameters: Parameters) => unknown) | undefined,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => void callbackRef.current?.(...parameters), []);
}

/** Creates the editor of one canvas. Its undo history lasts as long as the component. */
export function useInkEditor(options: Pick<EditorOptions, 'prepareSurface'> = {}): InkEditor {
  const services = useServices();
  const prepareSurface = useStableCallback(options.prepareSurface);
  const [editor] = useState(() =>
    createInkEditor(services, {
      prepareSurface,
      requestFrame: (callback) => requestAnimationFrame(callback),
      onError: showError,
    }),
  );
  return editor;
}

/** Re-renders only when this surface changes. */
export function useSurfaceContent(surfaceId: string): SurfaceContent {
  const surfaces = getSurfaceStore(useDatabase());
  const subscribe = useCallback(
    (listener: () => void) => surfaces.subscribe(surfaceId, listener),
    [surfaces, surfaceId],
  );
  return useSyncExternalStore(subscribe, () => surfaces.getContent(surfaceId));
}

export function useHasUnsavedInk(): boolean {
  return useStore(getSurfaceStore(useDatabase()).unsaved, (unsaved) => unsaved !== null);
}

/** Returns the part of the surface that a zoomed canvas shows, or null when it is not zoomed. */
export function useVisibleRegion(surfaceId: string): Rect | null {
  const region = useStore(liveInk, ({ visibleRegion }) =>
    visibleRegion?.surfaceId === surfaceId ? visibleRegion.region : null,
  );
  return useFreezable(`visibleRegion/${surfaceId}`, region);
}
