import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 1000;
const MAX_FONT_SCALE = 1.6;

/** True when a table and a side panel fit next to each other. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** The factor by which the fixed sizes of rows and columns follow the system's text size. */
export function useSizeScale(): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
}

/** The scroll offset nearest to `offset` at which the span from `start` to `end` is visible. */
export function getRevealOffset(
  offset: number,
  viewportSize: number,
  start: number,
  end: number,
): number {
  return Math.max(0, Math.min(start, Math.max(offset, end - viewportSize)));
}
