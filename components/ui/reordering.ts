export interface Drag {
  fromIndex: number;
  toIndex: number;
  /** Height of the dragged item, with its gap. */
  extent: number;
}

/** Returns the index of an item dragged by `offsetY`: it passes a neighbor at half its extent. */
export function findDropIndex(extents: number[], fromIndex: number, offsetY: number): number {
  const step = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let index = fromIndex;
  for (;;) {
    const neighborExtent = extents[index + step];
    if (neighborExtent === undefined || remainingDistance <= neighborExtent / 2) return index;
    remainingDistance -= neighborExtent;
    index += step;
  }
}

/** Returns the vertical offset of the item at `index` while another is dragged across it. */
export function getDisplacement({ fromIndex, toIndex, extent }: Drag, index: number): number {
  if (index > fromIndex && index <= toIndex) return -extent;
  if (index < fromIndex && index >= toIndex) return extent;
  return 0;
}

export interface DragPointer {
  /** In the window. */
  absoluteY: number;
  /** Since the drag started. */
  translationY: number;
}

const AUTO_SCROLL_EDGE_DP = 80;
const MAX_AUTO_SCROLL_DP_PER_MS = 0.8;

/** Returns dp per millisecond, growing towards the edge of `viewport` that the drag approaches. */
export function getAutoScrollSpeed(
  { absoluteY, translationY }: DragPointer,
  viewport: { top: number; height: number },
): number {
  const edgeDistance =
    translationY < 0 ? absoluteY - viewport.top : viewport.top + viewport.height - absoluteY;
  if (edgeDistance >= AUTO_SCROLL_EDGE_DP) return 0;
  const proximity = Math.min(1, 1 - edgeDistance / AUTO_SCROLL_EDGE_DP);
  return Math.sign(translationY) * proximity * MAX_AUTO_SCROLL_DP_PER_MS;
}
