import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useWindowLayout } from '@/components/ui';

interface Grid {
  columnCount: number;
  cellWidth: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

const MIN_COLUMN_COUNT = 2;

/** Divides the width of the view that receives `onLayout` into equal columns, `gap` apart. */
export function useGrid(minCellWidth: number, gap: number): Grid {
  const layout = useWindowLayout();
  const [width, setWidth] = useState(layout.width - 2 * layout.screenInset);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((width + gap) / (minCellWidth + gap)));
  return {
    columnCount,
    cellWidth: Math.floor((width - gap * (columnCount - 1)) / columnCount),
    // A screen that another one covers reports a width of zero.
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}

export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
