import { createContext, useCallback, useMemo, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  type TextInputInstance,
} from 'react-native';

import { spacing } from '@/tokens';

import { getAutoScrollSpeed, type DragPointer } from './reordering';

interface AutoScroll {
  /** Scrolls while the pointer is near an edge, until the returned function is called. */
  startAutoScroll(getPointer: () => DragPointer, onScroll: (distance: number) => void): () => void;
  /** Sets the input that stays visible when the keyboard shrinks the scroll view. */
  setFocusedInput(input: TextInputInstance | null): void;
}

/** Null outside an `AutoScrollView`. */
export const AutoScrollContext = createContext<AutoScroll | null>(null);

/** A vertical scroll view that follows a drag inside it, and its focused input. */
export function AutoScrollView(
  props: Omit<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const offsetYRef = useRef(0);
  const contentHeightRef = useRef(0);
  const focusedInputRef = useRef<TextInputInstance>(null);

  const startAutoScroll = useCallback<AutoScroll['startAutoScroll']>((getPointer, onScroll) => {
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

  const autoScroll = useMemo<AutoScroll>(
    () => ({ startAutoScroll, setFocusedInput: (input) => (focusedInputRef.current = input) }),
    [startAutoScroll],
  );

  /** React Native's scroll view does this itself only on Android. */
  function revealFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    focusedInputRef.current?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) =>
      scrollView?.measureInWindow((_x, top, _width, height) => {
        const hiddenHeight = inputTop + inputHeight + spacing.lg - (top + height);
        // An input that is taller than the scroll view keeps its top visible.
        const distance = Math.min(hiddenHeight, inputTop - top);
        if (distance > 0)
          scrollView.scrollTo({ y: offsetYRef.current + distance, animated: false });
      }),
    );
  }

  return (
    <AutoScrollContext value={autoScroll}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        onLayout={revealFocusedInput}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (offsetYRef.current = nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => (contentHeightRef.current = height)}
      />
    </AutoScrollContext>
  );
}
