import { createTestCanvas, toPoints, type TestCanvas } from '@/test/createTestCanvas';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { getBounds } from './geometry';
import { LASER_TIMEOUT_MS } from './gestures/laserGesture';
import { HOLD_DURATION_MS } from './gestures/writingGesture';
import { liveInk } from './liveInk';
import { loadSurface } from './repository';
import {
  eraserPreference,
  fingerDrawingPreference,
  shapeSnappingPreference,
  writingTools,
} from './tools';

const FINGER = { source: 'gestureHandler', device: 'finger' } as const;
const LINE = toPoints(100, 100, 300, 100);
const ACROSS_LINE = toPoints(200, 50, 200, 150);

let services: TestServices;
let canvas: TestCanvas;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
  canvas = createTestCanvas(services);
  jest.useFakeTimers();
});

describe('writing', () => {
  const pressedLine = [0.25, 1].map((pressure, index) => ({
    x: 100 + index * 100,
    y: 100,
    pressure,
  }));

  it('commits a stroke at pen up', () => {
    canvas.drawStroke(LINE);
    expect(loadSurface(services.database, 'page-0').strokes).toHaveLength(1);
  });

  it('leaves a dot for a tap', () => {
    canvas.drawStroke(toPoints(40, 60));
    expect(canvas.getPolylines()).toEqual([toPoints(40, 60)]);
  });

  it('keeps pressure with the fountain pen', () => {
    canvas.drawStroke(pressedLine);
    expect(canvas.getPolylines()).toEqual([pressedLine]);
  });

  it('ignores pressure with the ballpoint', () => {
    canvas.editor.selectTool('ballpoint');
    canvas.drawStroke(pressedLine);
    expect(canvas.getPolylines()).toEqual([toPoints(100, 100, 200, 100)]);
  });

  it('uses the color and width that the tool remembers', async () => {
    const style = { color: '#123456', width: 9 };
    await services.preferences.set(writingTools.fineHighlighter.stylePreference, style);
    canvas.editor.selectTool('fineHighlighter');
    canvas.drawStroke(LINE);
    expect(canvas.getContent().strokes).toMatchObject([{ kind: 'highlighter', ...style }]);
  });

  it('leaves no mark for a cancelled touch', () => {
    canvas.pressAlong(LINE, FINGER);
    canvas.sendInput('cancel', { x: 300, y: 100 }, FINGER);
    expect([canvas.getContent().strokes, liveInk.getState().outline]).toEqual([[], null]);
  });
});

describe('finger drawing', () => {
  it('is on until a stylus is seen', () => {
    canvas.drawStroke(LINE, FINGER);
    canvas.drawStroke(LINE);
    services.clock.advance(1000);
    canvas.drawStroke(LINE, FINGER);
    expect(canvas.getContent().strokes).toHaveLength(2);
  });

  it('stays on after a stylus when the teacher chose it', async () => {
    await services.preferences.set(fingerDrawingPreference, true);
    canvas.drawStroke(LINE);
    services.clock.advance(1000);
    canvas.drawStroke(LINE, FINGER);
    expect(canvas.getContent().strokes).toHaveLength(2);
  });
});

describe('draw and hold', () => {
  function drawAndHold(...coordinates: number[]): void {
    const points = toPoints(...coordinates);
    canvas.pressAlong(points);
    jest.advanceTimersByTime(HOLD_DURATION_MS);
    canvas.sendInput('up', points.at(-1)!);
  }

  it('straightens a line', () => {
    drawAndHold(100, 100, 200, 108, 300, 100);
    expect(canvas.getPolylines()).toEqual([LINE]);
  });

  it('straightens any highlighter stroke', () => {
    canvas.editor.selectTool('highlighter');
    drawAndHold(100, 100, 200, 190, 300, 100);
    expect(canvas.getPolylines()).toEqual([LINE]);
  });

  it('lets the end of a snapped line follow the pen', () => {
    canvas.pressAlong(LINE);
    jest.advanceTimersByTime(HOLD_DURATION_MS);
    canvas.sendInput('move', { x: 250, y: 250 });
    canvas.sendInput('up', { x: 250, y: 250 });
    expect(canvas.getPolylines()).toEqual([toPoints(100, 100, 250, 250)]);
  });

  it('leaves a letter-sized stroke as drawn', () => {
    drawAndHold(100, 100, 110, 101, 120, 100);
    expect(getBounds(canvas.getPolylines().flat()).height).toBeGreaterThan(0.9);
  });

  it('leaves the stroke as drawn when shape snapping is off', async () => {
    await services.preferences.set(shapeSnappingPreference, false);
    drawAndHold(100, 100, 200, 108, 300, 100);
    expect(getBounds(canvas.getPolylines().flat()).height).toBeGreaterThan(7);
  });
});

describe('eraser', () => {
  async function selectEraser(
    changes: Partial<typeof eraserPreference.defaultValue> = {},
  ): Promise<void> {
    await services.preferences.set(eraserPreference, {
      ...eraserPreference.defaultValue,
      ...changes,
    });
    canvas.editor.selectTool('eraser');
  }

  beforeEach(() => canvas.drawStroke(LINE));

  it('removes a whole stroke that passes between two samples', async () => {
    await selectEraser();
    canvas.drawStroke(ACROSS_LINE);
    expect(canvas.getContent().strokes).toEqual([]);
  });

  it('keeps a stroke whose bounds it enters without touching it', async () => {
    canvas.drawStroke(toPoints(100, 200, 300, 400));
    await selectEraser();
    canvas.drawStroke(toPoints(280, 220));
    expect(canvas.getContent().strokes).toHaveLength(2);
  });

  it('splits a stroke in partial mode', async () => {
    await selectEraser({ mode: 'partial', radius: 10 });
    canvas.drawStroke(ACROSS_LINE);
    const ends = canvas.getPolylines().flatMap((points) => points.map(({ x }) => Math.round(x)));
    expect(ends.sort()).toEqual([100, 189, 211, 300]);
  });

  it('removes only highlighter strokes in highlighter mode', async () => {
    canvas.editor.selectTool('highlighter');
    canvas.drawStroke(LINE);
    await selectEraser({ mode: 'highlighter' });
    canvas.drawStroke(ACROSS_LINE);
    expect(canvas.getContent().strokes).toMatchObject([{ kind: 'pen' }]);
  });

  it('returns to the previous tool when asked to', async () => {
    await selectEraser({ returnsToPreviousTool: true });
    canvas.drawStroke(ACROSS_LINE);
    expect(canvas.editor.state.getState().tool).toBe('fountainPen');
  });

  it('erases with the eraser end, whatever the tool', () => {
    canvas.drawStroke(ACROSS_LINE, { isEraser: true });
    expect(canvas.getContent().strokes).toEqual([]);
  });

  it('undoes a gesture across two pages in one step', async () => {
    canvas.drawStroke(LINE, {}, 'page-1');
    await selectEraser();
    canvas.drawStroke(toPoints(200, 50, 200, 700, 200, 950));
    expect(canvas.getPolylines('page-1')).toEqual([]);
    canvas.editor.undo();
    expect([canvas.getPolylines(), canvas.getPolylines('page-1')]).toEqual([[LINE], [LINE]]);
  });
});

describe('laser', () => {
  beforeEach(() => {
    canvas.editor.selectTool('laser');
    canvas.drawStroke(LINE);
  });

  it('stores nothing', () => {
    expect(loadSurface(services.database, 'page-0').strokes).toEqual([]);
  });

  it('clears its trail after the timeout', () => {
    expect(liveInk.getState().laserData).toContain('L300.00 100.00');
    jest.advanceTimersByTime(LASER_TIMEOUT_MS);
    expect(liveInk.getState().laserData).toBe('');
  });
});
