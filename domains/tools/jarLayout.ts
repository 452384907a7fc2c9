export interface MarbleLayout {
  diameter: number;
  /** Centers in filling order. `y` is measured upwards from the bottom. */
  centers: { x: number; y: number }[];
}

const ROW_HEIGHT_RATIO = Math.sqrt(3) / 2;

/** Shifts every second row by half a marble, and fills each row from its middle. */
function packMarbles(marbleCount: number, columnCount: number, width: number): MarbleLayout {
  const diameter = width / columnCount;
  const centers: MarbleLayout['centers'] = [];
  for (let rowIndex = 0; centers.length < marbleCount; rowIndex++) {
    const offset = rowIndex % 2;
    const row = Array.from({ length: Math.floor(columnCount - offset / 2) }, (_, columnIndex) => ({
      x: diameter * (columnIndex + 0.5 + offset / 2),
      y: diameter * (0.5 + rowIndex * ROW_HEIGHT_RATIO),
    }));
    centers.push(
      ...row.sort(
        (first, second) => Math.abs(first.x - width / 2) - Math.abs(second.x - width / 2),
      ),
    );
  }
  return { diameter, centers: centers.slice(0, marbleCount) };
}

/** Returns the largest marbles of which `target` fit in a box, so that a full jar looks full. */
export function calculateMarbleLayout(target: number, width: number, height: number): MarbleLayout {
  for (let columnCount = 2; ; columnCount += 0.5) {
    const layout = packMarbles(target, columnCount, width);
    if (layout.centers.every(({ y }) => y + layout.diameter / 2 <= height)) return layout;
  }
}
