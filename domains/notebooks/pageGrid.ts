/** A grid of equal cells, filled row by row. Each pitch includes the gap. */
export interface GridMetrics {
  cellCount: number;
  columnCount: number;
  columnPitch: number;
  rowPitch: number;
}

const AUTO_SCROLL_EDGE = 56;
const MAX_AUTO_SCROLL_STEP = 28;

/** The index of the cell at a content position. It is `cellCount` or more after the last cell. */
export function findCellIndex(
  { columnCount, columnPitch, rowPitch }: GridMetrics,
  x: number,
  y: number,
): number {
  const columnIndex = Math.min(columnCount - 1, Math.max(0, Math.floor(x / columnPitch)));
  return Math.max(0, Math.floor(y / rowPitch)) * columnCount + columnIndex;
}

/** The signed distance to scroll in one step while dragging at `y`, which grows towards an edge. */
export function getAutoScrollStep(y: number, viewportHeight: number): number {
  const depth =
    Math.min(0, y - AUTO_SCROLL_EDGE) + Math.max(0, y - viewportHeight + AUTO_SCROLL_EDGE);
  return Math.max(-1, Math.min(1, depth / AUTO_SCROLL_EDGE)) * MAX_AUTO_SCROLL_STEP;
}
