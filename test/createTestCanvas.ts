import { getPageCamera, toCanvasPoint, type CanvasOptions } from '@/domains/ink/camera';
import { decodePoints } from '@/domains/ink/codec';
import { createInkEditor } from '@/domains/ink/editor';
import type { Point } from '@/domains/ink/geometry';
import { createInputRouter } from '@/domains/ink/inputRouter';
import { NEUTRAL_PRESSURE, type InkPage, type InkPoint } from '@/domains/ink/model';
import type { PointerInput } from '@/domains/ink/palmRejection';

import type { TestServices } from './createTestServices';

const FRAME_DURATION_MS = 16;

export type TestCanvas = ReturnType<typeof createTestCanvas>;

export function createPages(pageCount: number): InkPage[] {
  return Array.from({ length: pageCount }, (_, index) => ({
    id: `page-${index}`,
    width: 600,
    height: 800,
  }));
}

/** Returns points from a flat list of coordinates: x, y, x, y. */
export function toPoints(...coordinates: number[]): InkPoint[] {
  return coordinates
    .filter((_, index) => index % 2 === 0)
    .map((x, index) => ({ x, y: coordinates[2 * index + 1] ?? 0, pressure: NEUTRAL_PRESSURE }));
}

/** An editor with its input router, without React. At fit zoom, one point is one dp. */
export function createTestCanvas(services: TestServices, overrides: Partial<CanvasOptions> = {}) {
  const pendingFrames: (() => void)[] = [];
  const editor = createInkEditor(
    { ...services, haptics: { play: () => undefined } },
    {
      requestFrame: (callback) => pendingFrames.push(callback),
      onError(error) {
        throw error;
      },
    },
  );
  const options: CanvasOptions = {
    pages: createPages(2),
    layout: 'continuous',
    pageIndex: 0,
    size: { width: 648, height: 900 },
    toolbarInset: 0,
    ...overrides,
  };
  editor.viewport.configure(options);
  const router = createInputRouter(editor, { isReadOnly: false, onOverscroll: () => undefined });

  /** Sends a pen sample, unless `changes` says otherwise, at a position on a page. */
  function sendInput(
    phase: PointerInput['phase'],
    point: Point,
    changes: Partial<PointerInput> = {},
    surfaceId = 'page-0',
  ): void {
    const placed = editor.viewport.findPageById(surfaceId);
    if (!placed) throw new RangeError(`surfaceId ${surfaceId} is not on the canvas`);
    const camera = getPageCamera(editor.viewport.motion.getState().camera, placed);
    router.handleInput({
      phase,
      source: 'stylusModule',
      device: 'pen',
      pointerId: 0,
      isEraser: false,
      timeMs: services.clock.monotonicNow(),
      pressure: NEUTRAL_PRESSURE,
      ...point,
      ...toCanvasPoint(camera, point),
      ...changes,
    });
  }

  function pressAlong(
    points: readonly Point[],
    changes?: Partial<PointerInput>,
    surfaceId?: string,
  ): void {
    points.forEach((point, index) =>
      sendInput(index === 0 ? 'down' : 'move', point, changes, surfaceId),
    );
  }

  const getContent = (surfaceId = 'page-0') => editor.surfaces.getContent(surfaceId);

  return {
    editor,
    options,
    sendWheel: router.handleWheel,
    sendInput,
    pressAlong,
    getContent,
    drawStroke(
      points: readonly Point[],
      changes?: Partial<PointerInput>,
      surfaceId?: string,
    ): void {
      pressAlong(points, changes, surfaceId);
      sendInput('up', points.at(-1) ?? { x: 0, y: 0 }, changes, surfaceId);
    },
    getPolylines: (surfaceId?: string) =>
      getContent(surfaceId).strokes.map(({ points }) => decodePoints(points)),
    runAnimation(): void {
      for (let frame = pendingFrames.shift(); frame; frame = pendingFrames.shift()) {
        services.clock.advance(FRAME_DURATION_MS);
        frame();
      }
    },
  };
}
