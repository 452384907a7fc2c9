import { useWindowDimensions } from 'react-native';

import { useWindowLayout } from '@/components/ui';

const WIDE_MIN_WIDTH = 1000;
const SHORT_MAX_HEIGHT = 500;
const MAX_FONT_SCALE = 1.6;

/** True when a table and a side panel fit next to each other. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_MIN_WIDTH && height > SHORT_MAX_HEIGHT;
}

/** True for a phone in landscape, which is as wide as a tablet but has no room for a grid. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= SHORT_MAX_HEIGHT && width > height;
}

/** True on a tablet, but not on a phone in landscape. */
export function useIsSpacious(): boolean {
  const isShort = useIsShort();
  return useWindowLayout().isTablet && !isShort;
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
