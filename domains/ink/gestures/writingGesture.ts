import type { PlacedPage } from '../camera';
import type { InkEditor } from '../editor';
import { getBounds, getDistance, type Point } from '../geometry';
import { liveInk } from '../liveInk';
import { buildOutlineData, createOutlineBuilder } from '../liveOutline';
import { getNextStackingIndex, NEUTRAL_PRESSURE, type InkPoint } from '../model';
import { STROKE_OPACITY } from '../paths';
import { createLine, recognizeShape, type Shape } from '../shapes';
import { encodeStroke } from '../strokeEncoding';
import { shapeSnappingPreference, writingTools, type WritingTool } from '../tools';
import { getScale, toPagePoint, type ToolGesture } from './gesture';

export const HOLD_DURATION_MS = 550;
const HOLD_MAX_TRAVEL_DP = 4;

/** A pause on anything smaller, such as a letter, never snaps. */
const MIN_SHAPE_SIZE_DP = 40;

function toNeutralPoints({ vertices }: Shape): InkPoint[] {
  return vertices.map(({ x, y }) => ({ x, y, pressure: NEUTRAL_PRESSURE }));
}

export function startWriting(
  editor: InkEditor,
  placed: PlacedPage,
  tool: WritingTool,
): ToolGesture {
  const { haptics, preferences, random } = editor.services;
  const { kind, isPressureSensitive, stylePreference } = writingTools[tool];
  const { color, width } = preferences.get(stylePreference);
  const canSnap = preferences.get(shapeSnappingPreference);
  const surfaceId = placed.page.id;
  const extendOutline = createOutlineBuilder(width);
  const samples: InkPoint[] = [];
  let shape: Shape | null = null;
  let holdPosition: Point | undefined;
  let holdTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function showShape(nextShape: Shape): void {
    shape = nextShape;
    const tailData = buildOutlineData(toNeutralPoints(shape), width);
    liveInk.setState({ outline: { frozenData: '', tailData } });
  }

  function snapToShape(): void {
    const [start, end] = [samples[0], samples.at(-1)];
    const bounds = getBounds(samples);
    const sizeDp = Math.hypot(bounds.width, bounds.height) * getScale(editor);
    if (!start || !end || sizeDp < MIN_SHAPE_SIZE_DP) return;
    const recognized = kind === 'highlighter' ? createLine(start, end) : recognizeShape(samples);
    if (!recognized) return;
    showShape(recognized);
    haptics.play('selection');
  }

  function trackHold(position: Point): void {
    if (holdPosition && getDistance(holdPosition, position) <= HOLD_MAX_TRAVEL_DP) return;
    holdPosition = position;
    clearTimeout(holdTimeoutId);
    holdTimeoutId = setTimeout(snapToShape, HOLD_DURATION_MS);
  }

  liveInk.setState({ surfaceId, paint: { color, opacity: STROKE_OPACITY[kind] }, hasLaser: false });

  return {
    move(position) {
      const point = toPagePoint(editor, placed, position);
      if (shape) {
        const [start] = shape.vertices;
        if (shape.type === 'line' && start) showShape(createLine(start, point));
        return;
      }
      const sample = {
        ...point,
        pressure: isPressureSensitive ? position.pressure : NEUTRAL_PRESSURE,
      };
      samples.push(sample);
      liveInk.setState({ outline: extendOutline(sample) });
      if (canSnap) trackHold(position);
    },
    commit() {
      const points = shape ? toNeutralPoints(shape) : samples;
      editor.commitStroke({
        id: random.createUuid(),
        surfaceId,
        stackingIndex: getNextStackingIndex(editor.surfaces.getContent(surfaceId)),
        kind,
        color,
        width,
        points: encodeStroke({ kind, color, width, points, isPolyline: shape !== null }),
      });
    },
    dispose() {
      clearTimeout(holdTimeoutId);
      liveInk.setState({ outline: null });
    },
  };
}
