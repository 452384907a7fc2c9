import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

import { getAutoScrollSpeed, type DragPointer } from './reordering';

/** Scrolls while the pointer is near an edge, until the returned function is called. */
type StartAutoScroll = (
  getPointer: () => DragPointer,
  onScroll: (distance: number) => void,
) => () => void;

/** Null outside an `AutoScrollView`. */
export const AutoScrollContext = createContext<StartAutoScroll | null>(null);

/** A vertical scroll view that a drag inside it can scroll. */
export function AutoScrollView(
  props: Omit<ScrollViewProps, 'onScroll' | 'onContentSizeChange'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const offsetYRef = useRef(0);
  const contentHeightRef = useRef(0);

  const startAutoScroll = useCallback<StartAutoScroll>((getPointer, onScroll) => {
    const initialOffsetY = offsetYRef.current;
    let offsetY = initialOffsetY;
    let viewport: { top: number; height: number } | undefined;
    let previousTimeMs: number | undefined;
    scrollViewRef.current?.measureInWindow((_x, top, _width, height) => {
      viewport = { top, height };
    });

    function advanceScroll(timeMs: number): void {
      frameId = requestAnimationFrame(advanceScroll);
      const elapsedMs = timeMs - (previousTimeMs ?? timeMs);
      previousTimeMs = timeMs;
      if (!viewport) return;
      const targetY = offsetY + getAutoScrollSpeed(getPointer(), viewport) * elapsedMs;
      const nextOffsetY = Math.max(
        0,
        Math.min(targetY, contentHeightRef.current - viewport.height),
      );
      if (nextOffsetY === offsetY) return;
      offsetY = nextOffsetY;
      scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
      onScroll(offsetY - initialOffsetY);
    }

    let frameId = requestAnimationFrame(advanceScroll);
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <AutoScrollContext value={startAutoScroll}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (offsetYRef.current = nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => (contentHeightRef.current = height)}
      />
    </AutoScrollContext>
  );
}
