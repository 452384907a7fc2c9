import { createStore } from 'zustand/vanilla';

import type { Rect } from './geometry';

/** The filled outline of the stroke under the pen, in path units. */
export interface LiveOutline {
  /** Grows once per batch of points. */
  frozenData: string;
  /** The points after the frozen ones, up to the newest sample. */
  tailData: string;
}

interface LiveInkState {
  /** The surface under the current or the latest gesture. */
  surfaceId: string | null;
  paint: { color: string; opacity: number };
  outline: LiveOutline | null;
  /** The lasso's loop or the eraser's circle, in points. */
  guideData: string;
  /** The laser's trail, in points. */
  laserData: string;
  /** True from a laser gesture until the next stroke, so that the laser's layer is otherwise absent. */
  hasLaser: boolean;
  /** The part of the current page that a zoomed canvas shows. */
  visibleRegion: { surfaceId: string; region: Rect } | null;
}

/** What is drawn but not stored. Both the canvas and the projector subscribe to it. */
export const liveInk = createStore<LiveInkState>(() => ({
  surfaceId: null,
  paint: { color: '#000000', opacity: 1 },
  outline: null,
  guideData: '',
  laserData: '',
  hasLaser: false,
  visibleRegion: null,
}));

export function showGuide(surfaceId: string, guideData: string): void {
  liveInk.setState(({ paint }) => ({ surfaceId, guideData, paint: { ...paint, opacity: 1 } }));
}
