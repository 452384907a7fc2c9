import { useEffect } from 'react';
import { create } from 'zustand';

import { useFreezable } from '@/components/projection/freeze';
import type { Playback } from '@/core/ports/units';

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

/** Returns a function that publishes the state, which is cleared when the caller unmounts. */
export function useViewStatePublisher(materialId: string): (viewState: ViewState) => void {
  useEffect(() => () => useViewStateStore.setState({ [materialId]: undefined }), [materialId]);
  return (viewState) => useViewStateStore.setState({ [materialId]: viewState });
}
