import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useWindowLayout } from '@/components/ui';

interface Grid {
  columnCount: number;
  cellWidth: number;
  /** False until the first layout, while the columns are estimated from the window. */
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

const MIN_COLUMN_COUNT = 2;

/** Divides the width of the view that receives `onLayout` into equal columns, `gap` apart. */
export function useGrid(minCellWidth: number, gap: number): Grid {
  const layout = useWindowLayout();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const width = measuredWidth ?? layout.width - 2 * layout.screenInset;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((width + gap) / (minCellWidth + gap)));
  return {
    columnCount,
    cellWidth: Math.floor((width - gap * (columnCount - 1)) / columnCount),
    isMeasured: measuredWidth !== null,
    // A screen that another one covers reports a width of zero.
    onLayout: ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || measuredWidth),
  };
}

export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
