import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { useServices } from '@/core/services';
import { findCellIndex, getAutoScrollStep, type GridMetrics } from '@/domains/notebooks/pageGrid';

const LONG_PRESS_MS = 300;
const AUTO_SCROLL_INTERVAL_MS = 32;

interface PageDrag {
  fromIndex: number;
  toIndex: number;
  /** The pointer, relative to the visible part of the list. */
  x: number;
  y: number;
}

interface PageDragOptions {
  listRef: RefObject<FlashListRef<string[]> | null>;
  metrics: GridMetrics;
  isEnabled: boolean;
  onStart: () => void;
  onDrop: (fromIndex: number, toIndex: number) => void;
}

/** Hold and drag over a virtualized grid, which scrolls while the pointer is near an edge. */
export function usePageDrag({ listRef, metrics, isEnabled, onStart, onDrop }: PageDragOptions): {
  gesture: ReturnType<typeof usePanGesture>;
  drag: PageDrag | null;
} {
  const { haptics } = useServices();
  const [drag, setDrag] = useState<PageDrag | null>(null);
  // Gesture events can arrive between two renders.
  const dragRef = useRef(drag);

  function storeDrag(nextDrag: PageDrag | null): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function getScrollOffset(): number {
    return listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
  }

  function moveDrag({ x, y }: { x: number; y: number }): void {
    if (!dragRef.current) return;
    const toIndex = Math.min(
      findCellIndex(metrics, x, y + getScrollOffset()),
      metrics.cellCount - 1,
    );
    storeDrag({ ...dragRef.current, toIndex, x, y });
  }

  const scrollNearEdge = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || !dragRef.current) return;
    const step = getAutoScrollStep(dragRef.current.y, list.getWindowSize().height);
    if (step === 0) return;
    list.scrollToOffset({ offset: Math.max(0, getScrollOffset() + step), animated: false });
    moveDrag(dragRef.current);
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const intervalId = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging]);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_MS,
    runOnJS: true,
    onActivate: ({ x, y }) => {
      const fromIndex = findCellIndex(metrics, x, y + getScrollOffset());
      if (fromIndex >= metrics.cellCount) return;
      onStart();
      haptics.play('impact');
      storeDrag({ fromIndex, toIndex: fromIndex, x, y });
    },
    onUpdate: moveDrag,
    onDeactivate: ({ canceled }) => {
      const endedDrag = dragRef.current;
      storeDrag(null);
      if (endedDrag && !canceled && endedDrag.toIndex !== endedDrag.fromIndex)
        onDrop(endedDrag.fromIndex, endedDrag.toIndex);
    },
  });

  return { gesture, drag };
}
