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
