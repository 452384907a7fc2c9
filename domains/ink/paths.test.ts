import { toPoints } from '@/test/createTestCanvas';

import { encodePoints } from './codec';
import { createOutlineBuilder } from './liveOutline';
import type { Stroke } from './model';
import { buildInkPaths, PATH_SCALE } from './paths';
import {
  BATCH_STACKING_RANGE,
  getRecentStrokes,
  MAX_RECENT_STROKE_COUNT,
  splitIntoBatches,
} from './strokeBatches';

function createStroke(changes: Partial<Stroke> = {}): Stroke {
  const points = encodePoints(toPoints(1, 1, 2, 1));
  return {
    id: '',
    surfaceId: '',
    stackingIndex: 0,
    kind: 'pen',
    color: '#000000',
    width: 2,
    points,
    ...changes,
  };
}

describe('buildInkPaths', () => {
  const risingPressure = encodePoints([
    { x: 0, y: 0, pressure: 0 },
    { x: 40, y: 0, pressure: 1 },
  ]);

  it('draws a highlighter stroke under earlier pen strokes', () => {
    const paths = buildInkPaths([createStroke(), createStroke({ kind: 'highlighter' })]);
    expect(paths.map(({ opacity }) => opacity)).toEqual([0.4, 1]);
  });

  it('merges consecutive pen strokes of one color and width', () => {
    expect(buildInkPaths([createStroke(), createStroke()])).toEqual([
      { data: 'M32 32l 32 0M32 32l 32 0', color: '#000000', width: 64, opacity: 1 },
    ]);
  });

  it('keeps the stacking order across a change of color', () => {
    const colors = ['#000000', '#FF0000', '#000000'];
    const paths = buildInkPaths(colors.map((color) => createStroke({ color })));
    expect(paths.map(({ color }) => color)).toEqual(colors);
  });

  it('draws a single point as a line with round caps', () => {
    const [path] = buildInkPaths([createStroke({ points: encodePoints(toPoints(1, 1)) })]);
    expect(path?.data).toBe('M32 32l 1 0');
  });

  it('needs as many paths for a pen of twice the width', () => {
    const [thin, wide] = [1, 2].map((width) =>
      buildInkPaths([createStroke({ points: risingPressure, width })]),
    );
    expect(wide).toHaveLength(thin!.length);
  });

  it.each([
    ['normal', 1 / 4],
    ['fine', 1 / 16],
  ] as const)('widens with pressure one %s step at a time', (detail, step) => {
    const paths = buildInkPaths([createStroke({ points: risingPressure })], detail);
    const expectedWidths = Array.from({ length: 2 / step }, (_, index) => 1 + index * step);
    expect(paths.map(({ width }) => width * PATH_SCALE)).toEqual(expectedWidths);
  });
});

describe('getRecentStrokes', () => {
  const baseStrokes = [createStroke(), createStroke()];

  it('returns the pen strokes added on top', () => {
    const stroke = createStroke({ id: 'recent' });
    expect(getRecentStrokes(baseStrokes, [...baseStrokes, stroke])).toEqual([stroke]);
  });

  it.each([
    ['an erasure', baseStrokes.slice(0, 1)],
    ['a highlighter stroke', [...baseStrokes, createStroke({ kind: 'highlighter' })]],
    [
      'too many strokes',
      baseStrokes.concat(Array(MAX_RECENT_STROKE_COUNT + 1).fill(createStroke())),
    ],
  ])('returns null after %s', (_, strokes) => {
    expect(getRecentStrokes(baseStrokes, strokes)).toBeNull();
  });
});

describe('splitIntoBatches', () => {
  const strokes = Array.from({ length: 3 * BATCH_STACKING_RANGE }, (_, stackingIndex) =>
    createStroke({ stackingIndex }),
  );

  it('keeps the later batches when an early stroke is erased', () => {
    expect(splitIntoBatches(strokes.slice(1)).slice(1)).toEqual(splitIntoBatches(strokes).slice(1));
  });

  it('puts a late highlighter stroke before every pen batch', () => {
    const highlight = createStroke({ kind: 'highlighter', stackingIndex: strokes.length });
    expect(splitIntoBatches([...strokes, highlight])[0]?.[1]).toEqual([highlight]);
  });
});

describe('createOutlineBuilder', () => {
  const samples = Array.from({ length: 2000 }, (_, index) => ({
    x: 100 + index / 4,
    y: 100 + 10 * Math.sin(index / 20),
    pressure: 0.5,
  }));

  it('reaches the newest sample', () => {
    const outlines = toPoints(0, 10, 10, 10, 20, 10).map(createOutlineBuilder(2));
    expect(outlines.at(-1)?.tailData).toContain('M640 288a');
  });

  it('bounds the tail independently of the length of the stroke', () => {
    const outlines = samples.map(createOutlineBuilder(2));
    const capsuleCounts = outlines.map(({ tailData }) => tailData.split('z').length);
    expect(Math.max(...capsuleCounts)).toBeLessThan(70);
  });

  it('only appends to the frozen part', () => {
    const outlines = samples.map(createOutlineBuilder(2));
    const earlierData = outlines[500]!.frozenData;
    expect(earlierData).not.toBe('');
    expect(outlines.at(-1)?.frozenData.startsWith(earlierData)).toBe(true);
  });
});
