import type { StrokeInput } from '@/domains/ink/strokeEncoding';

import { createNoise, layOutText, sampleSpline, type Point } from './pen';

const inkColors = { black: '#1F2937', blue: '#1D4ED8', red: '#DC2626', green: '#047857' };

const highlighterColors = { yellow: '#FACC15', green: '#4ADE80' };

interface TextStyle {
  color?: keyof typeof inkColors;
  /** Height of a capital, in points. */
  size?: number;
  highlight?: keyof typeof highlighterColors;
}

/** Collects the strokes of one page. Coordinates are in points. */
export interface PageWriter {
  readonly strokes: StrokeInput[];
  /** Writes on the baseline through `origin`, and returns where the next word would start. */
  writeText(text: string, origin: Point, style?: TextStyle): Point;
  drawPolyline(points: Point[], color?: TextStyle['color'], width?: number): void;
  drawCurve(controlPoints: Point[], color?: TextStyle['color']): void;
  drawDashedLine(start: Point, end: Point, color: TextStyle['color']): void;
  drawEllipse(
    center: Point,
    radiusX: number,
    radiusY: number,
    color?: TextStyle['color'],
    width?: number,
  ): void;
  drawAxes(origin: Point, width: number, height: number): void;
}

const DASH_PITCH = 9;
const ELLIPSE_POINT_COUNT = 40;

export function createPageWriter(seed: number): PageWriter {
  const getNoise = createNoise(seed);
  const strokes: StrokeInput[] = [];

  function drawPolyline(points: Point[], color: TextStyle['color'] = 'black', width = 1.6): void {
    strokes.push({
      kind: 'pen',
      color: inkColors[color],
      width,
      isPolyline: true,
      points: points.map(([x, y]) => ({ x, y, pressure: 0.5 })),
    });
  }

  return {
    strokes,
    drawPolyline,
    writeText(text, origin, { color = 'black', size = 17, highlight } = {}) {
      const { strokes: letterStrokes, endX } = layOutText(text, origin, size, getNoise);
      for (const points of letterStrokes) {
        const peakPressure = 0.58 + 0.06 * getNoise();
        strokes.push({
          kind: 'pen',
          color: inkColors[color],
          width: 0.4 + size / 14,
          isPolyline: true,
          points: points.map(([x, y], index) => ({
            x,
            y,
            pressure: peakPressure - 0.2 * (index / points.length) ** 2,
          })),
        });
      }
      if (highlight) {
        const y = origin[1] - size * 0.36;
        const points = [origin[0] + 5, endX - 5].map((x) => ({ x, y, pressure: 0.5 }));
        strokes.push({
          kind: 'highlighter',
          color: highlighterColors[highlight],
          width: size,
          points,
        });
      }
      return [endX + size * 0.37, origin[1]];
    },
    drawCurve: (controlPoints, color) => drawPolyline(sampleSpline(controlPoints), color),
    drawDashedLine([startX, startY], [endX, endY], color) {
      const dashCount = Math.round(Math.hypot(endX - startX, endY - startY) / DASH_PITCH);
      const getPoint = (position: number): Point => [
        startX + ((endX - startX) * position) / dashCount,
        startY + ((endY - startY) * position) / dashCount,
      ];
      for (let index = 0; index < dashCount; index++)
        drawPolyline([getPoint(index), getPoint(index + 0.5)], color, 1.3);
    },
    drawEllipse([x, y], radiusX, radiusY, color, width) {
      const angles = Array.from(
        { length: ELLIPSE_POINT_COUNT + 1 },
        (_, index) => (2 * Math.PI * index) / ELLIPSE_POINT_COUNT,
      );
      drawPolyline(
        angles.map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]),
        color,
        width,
      );
    },
    drawAxes([x, y], width, height) {
      const [right, top] = [x + width, y - height];
      drawPolyline([
        [x - 13, y],
        [right, y],
      ]);
      drawPolyline([
        [right - 9, y - 5],
        [right, y],
        [right - 9, y + 5],
      ]);
      drawPolyline([
        [x, y + 18],
        [x, top],
      ]);
      drawPolyline([
        [x - 5, top + 9],
        [x, top],
        [x + 5, top + 9],
      ]);
    },
  };
}
