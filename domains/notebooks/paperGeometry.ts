import { palettes } from '@/tokens';

import type { PageSize, Paper } from './paper';

/** A stroked SVG path in page points. The screen and the PDF draw the same paths. */
export interface PaperPath {
  data: string;
  color: string;
  width: number;
  lineCap: 'butt' | 'round';
}

export interface PaperGeometry {
  backgroundColor: string;
  paths: PaperPath[];
}

const POINTS_PER_MM = 72 / 25.4;
const CELL_SIZES_MM = { narrow: 6, wide: 9 };
const LINE_SPACINGS_MM = { narrow: 7.5, wide: 10.5 };
const STAFF_LINE_SPACINGS_MM = { narrow: 2.4, wide: 3.4 };
const STAFF_LINE_COUNT = 5;
/** Distance from the first line of a staff to that of the next, in staff line spacings. */
const STAFF_PITCH = 10;
const HEADER_HEIGHT_PT = 68;
const EDGE_INSET_PT = 34;
const MARGIN_OFFSET_MM = 27;
const MARGIN_COLOR = '#F0959E';

const colorSchemes = {
  white: { background: palettes.light.paper, rule: '#CBD8EE', dot: '#A3B1C9', staff: '#8590A3' },
  cream: { background: '#FBF4DF', rule: '#DDD1AE', dot: '#B9AB84', staff: '#978C6E' },
};

/** Offsets from `start` up to, but excluding, `end`, rounded to two decimals. */
function listOffsets(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, index) =>
    Number((start + index * step).toFixed(2)),
  );
}

function joinRows(offsets: number[], left: number, right: number): string {
  return offsets.map((y) => `M${left} ${y}H${right}`).join('');
}

function buildRuling(paper: Paper, { width, height }: PageSize): PaperPath[] {
  const colors = colorSchemes[paper.color];
  const cellSize = CELL_SIZES_MM[paper.spacing] * POINTS_PER_MM;
  const columnOffsets = listOffsets(cellSize, width - 1, cellSize);
  const rowOffsets = listOffsets(cellSize, height - 1, cellSize);
  switch (paper.type) {
    case 'blank':
      return [];
    case 'lined': {
      const step = LINE_SPACINGS_MM[paper.spacing] * POINTS_PER_MM;
      const data = joinRows(listOffsets(HEADER_HEIGHT_PT, height - step / 2, step), 0, width);
      return [{ data, color: colors.rule, width: 0.7, lineCap: 'butt' }];
    }
    case 'grid': {
      const columns = columnOffsets.map((x) => `M${x} 0V${height}`).join('');
      const data = columns + joinRows(rowOffsets, 0, width);
      return [{ data, color: colors.rule, width: 0.5, lineCap: 'butt' }];
    }
    case 'dotted': {
      // A segment of length zero draws no cap on some renderers.
      const data = rowOffsets.flatMap((y) => columnOffsets.map((x) => `M${x} ${y}h.01`)).join('');
      return [{ data, color: colors.dot, width: 1.5, lineCap: 'round' }];
    }
    case 'music': {
      const step = STAFF_LINE_SPACINGS_MM[paper.spacing] * POINTS_PER_MM;
      const lastTop = height - EDGE_INSET_PT - STAFF_LINE_COUNT * step;
      const lineOffsets = listOffsets(HEADER_HEIGHT_PT, lastTop, STAFF_PITCH * step).flatMap(
        (top) => listOffsets(top, top + (STAFF_LINE_COUNT - 0.5) * step, step),
      );
      const data = joinRows(lineOffsets, EDGE_INSET_PT, width - EDGE_INSET_PT);
      return [{ data, color: colors.staff, width: 0.6, lineCap: 'butt' }];
    }
  }
}

function buildMargin({ height }: PageSize): PaperPath {
  const x = (MARGIN_OFFSET_MM * POINTS_PER_MM).toFixed(2);
  return { data: `M${x} 0V${height}`, color: MARGIN_COLOR, width: 0.9, lineCap: 'butt' };
}

/** Bounded by the 80 combinations of paper and orientation. */
const geometryCache = new Map<string, PaperGeometry>();

export function getPaperGeometry(paper: Paper, size: PageSize): PaperGeometry {
  const key = [paper.type, paper.spacing, paper.hasMargin, paper.color, size.width].join();
  const geometry = geometryCache.get(key) ?? {
    backgroundColor: colorSchemes[paper.color].background,
    paths: [...buildRuling(paper, size), ...(paper.hasMargin ? [buildMargin(size)] : [])],
  };
  geometryCache.set(key, geometry);
  return geometry;
}
