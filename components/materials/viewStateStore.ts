import { useEffect } from 'react';
import { create } from 'zustand';

import { useFreezable } from '@/components/projection/freeze';
import type { Playback, ScrollMetrics } from '@/core/ports/units';

/** Where the teacher is within a material that has no pages. The projector's view follows it. */
interface ViewState {
  scrollFraction?: number;
  url?: string;
  playback?: Playback;
}

const useViewStateStore = create<Record<string, ViewState | undefined>>(() => ({}));

/** A frozen projector keeps the state that it had. */
export function useViewState(materialId: string): ViewState {
  const viewState = useViewStateStore((state) => state[materialId]);
  return useFreezable(`viewState/${materialId}`, viewState) ?? {};
}

/** Returns a function that publishes changes to the state, which is cleared when the caller unmounts. */
export function useViewStatePublisher(materialId: string): (changes: ViewState) => void {
  useEffect(() => () => useViewStateStore.setState({ [materialId]: undefined }), [materialId]);
  return (changes) =>
    useViewStateStore.setState((state) => ({ [materialId]: { ...state[materialId], ...changes } }));
}

/** From 0 at the top to 1 at the bottom, also while the view bounces past either end. */
export function getScrollFraction(metrics: ScrollMetrics): number {
  const { contentOffset, contentSize, layoutMeasurement } = metrics;
  const scrollRange = Math.max(1, contentSize.height - layoutMeasurement.height);
  return Math.min(1, Math.max(0, contentOffset.y / scrollRange));
}
