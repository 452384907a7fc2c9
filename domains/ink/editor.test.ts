import * as fc from 'fast-check';

import { createTestCanvas, toPoints, type TestCanvas } from '@/test/createTestCanvas';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { getCenter } from './geometry';
import { insertImage } from './insertImage';
import { isStroke, type InkItem, type SurfaceContent } from './model';
import { addStrokes, copySurface, loadSurface } from './repository';
import { getItemsBounds } from './selection';
import {
  cutSelection,
  deleteSelection,
  duplicateSelection,
  pasteClipboard,
  recolorSelection,
} from './selectionCommands';
import { findStrokes } from './spatialIndex';
import { ERASER_MODES, eraserPreference, WRITING_TOOLS, type Tool } from './tools';

const LINE = toPoints(100, 100, 300, 100);
const PEN_STYLE = { kind: 'pen', color: '#000000', width: 2 } as const;

let services: TestServices;
let canvas: TestCanvas;

async function createFreshCanvas(): Promise<void> {
  services = await createTestServices();
  canvas = createTestCanvas(services);
}

function fillPage(surfaceId: string, strokeCount: number): void {
  const inputs = Array.from({ length: strokeCount }, (_, index) => {
    const [x, y] = [20 + (index % 40) * 14, 300 + Math.floor(index / 40) * 14];
    return { ...PEN_STYLE, points: toPoints(x, y, x + 8, y + 8) };
  });
  addStrokes(services.database, surfaceId, inputs);
}

beforeEach(createFreshCanvas);

describe('any sequence of edits', () => {
  /** Everything that is visible about an item, which excludes its id. */
  function describeItem(item: InkItem): unknown[] {
    if (isStroke(item))
      return [item.stackingIndex, item.kind, item.color, item.width, item.points.join()];
    return [item.stackingIndex, item.centerX, item.centerY, item.width, item.height, item.rotation];
  }

  function describePages(getContent: (surfaceId: string) => SurfaceContent): string[][] {
    return ['page-0', 'page-1']
      .map(getContent)
      .map(({ strokes, images }) =>
        [...strokes, ...images].map((item) => describeItem(item).join(' ')).sort(),
      );
  }

  const position = fc.record({ x: fc.nat(600), y: fc.nat(1600) });
  const path = fc.array(position, { minLength: 1, maxLength: 5 });
  const commands = [cutSelection, pasteClipboard, deleteSelection, duplicateSelection];
  const edit = fc.oneof(
    fc.tuple(fc.constantFrom<Tool>(...WRITING_TOOLS, 'lasso'), path).map(([tool, points]) => () => {
      canvas.editor.selectTool(tool);
      canvas.drawStroke(points);
    }),
    fc.tuple(fc.constantFrom(...ERASER_MODES), path).map(([mode, points]) => () => {
      void services.preferences.set(eraserPreference, { ...eraserPreference.defaultValue, mode });
      canvas.drawStroke(points, { isEraser: true });
    }),
    position.map((target) => () => {
      const { strokes, images } = canvas.getContent();
      const items = [...images, ...strokes.slice(-3)];
      canvas.editor.selectItems(items);
      if (items.length > 0) canvas.drawStroke([getCenter(getItemsBounds(items)), target]);
    }),
    fc.constantFrom(...commands).map((command) => () => command(canvas.editor)),
    fc.constantFrom(
      () => recolorSelection(canvas.editor, 'pen', '#FF0000'),
      () => insertImage(canvas.editor, { filePath: 'attachments/a.jpg', width: 4, height: 3 }),
      () => canvas.editor.undo(),
      () => canvas.editor.redo(),
    ),
  );

  function checkAfterEdits(check: (initialPages: string[][]) => void): Promise<void> {
    return fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 5, maxLength: 30 }), async (edits) => {
        await createFreshCanvas();
        fillPage('page-0', 40);
        const initialPages = describePages(canvas.getContent);
        for (const applyEdit of edits) applyEdit();
        check(initialPages);
      }),
      { seed: 1, numRuns: 40 },
    );
  }

  function undoAll(): number {
    const stepCount = canvas.editor.history.state.getState().undoSteps.length;
    for (let index = 0; index < stepCount; index++) canvas.editor.undo();
    return stepCount;
  }

  it('restores the stored pages when undone completely', () =>
    checkAfterEdits((initialPages) => {
      undoAll();
      expect(describePages((id) => loadSurface(services.database, id))).toEqual(initialPages);
    }));

  it('returns when undone and redone completely', () =>
    checkAfterEdits(() => {
      const editedPages = describePages(canvas.getContent);
      for (let remainingCount = undoAll(); remainingCount > 0; remainingCount--)
        canvas.editor.redo();
      expect(describePages(canvas.getContent)).toEqual(editedPages);
    }));

  it('reloads as the state in memory', () =>
    checkAfterEdits(() => {
      expect(describePages((id) => loadSurface(services.database, id))).toEqual(
        describePages(canvas.getContent),
      );
    }));
});

describe('history', () => {
  it('restores an erased stroke under a new id at its stacking index', () => {
    canvas.drawStroke(LINE);
    canvas.drawStroke(toPoints(100, 400));
    const [erased] = canvas.getContent().strokes;
    canvas.drawStroke(LINE, { isEraser: true });
    canvas.editor.undo();
    const [restored] = canvas.getContent().strokes;
    expect(restored).toEqual({ ...erased, id: expect.not.stringMatching(erased!.id) });
  });

  it('interleaves foreign steps with ink', () => {
    const step = { undo: jest.fn(), redo: jest.fn() };
    canvas.drawStroke(LINE);
    canvas.editor.history.record(step);
    canvas.editor.undo();
    expect([step.undo.mock.calls.length, canvas.getContent().strokes.length]).toEqual([1, 1]);
  });

  it('scrolls to the page of an undone step', () => {
    canvas.drawStroke(LINE);
    canvas.editor.viewport.configure({ ...canvas.options, layout: 'single', pageIndex: 1 });
    canvas.editor.undo();
    expect(canvas.editor.viewport.frames.getState().pageIndex).toBe(0);
  });
});

it('reports an erasure that finds the storage full, and shows the stroke again', () => {
  canvas.drawStroke(LINE);
  services.storageSpace.isFull = true;
  expect(() => canvas.drawStroke(LINE, { isEraser: true })).toThrow('disk is full');
  expect(canvas.editor.state.getState().draft).toBeNull();
  expect(canvas.getContent().strokes).toHaveLength(1);
});

describe('cost', () => {
  function recordStatements(action: () => void): string[] {
    const methodNames = ['run', 'selectObjects', 'selectArrays'] as const;
    const spies = methodNames.map((name) => jest.spyOn(services.connection, name));
    action();
    const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
    jest.restoreAllMocks();
    return statements;
  }

  it('commits a stroke with the same statements on a nearly empty page and a full one', () => {
    fillPage('page-0', 1);
    fillPage('page-1', 1200);
    const [onEmptyPage, onFullPage] = ['page-0', 'page-1'].map((surfaceId) => {
      canvas.getContent(surfaceId);
      return recordStatements(() => canvas.drawStroke(LINE, {}, surfaceId));
    });
    expect(onFullPage).toEqual(onEmptyPage);
  });

  it('reads no stroke back after a commit', () => {
    canvas.getContent();
    const statements = recordStatements(() => {
      canvas.drawStroke(LINE);
      canvas.getContent();
    });
    expect(statements.filter((sql) => sql.includes('"strokes"'))).toEqual([
      expect.stringMatching(/^insert/),
    ]);
  });

  it.each([
    ['eraser', toPoints(24, 304)],
    ['lasso', toPoints(10, 290, 40, 290, 40, 320, 10, 320)],
  ] as const)('decodes only nearby strokes for the %s', (tool, points) => {
    fillPage('page-0', 1200);
    const { strokes } = canvas.getContent();
    findStrokes(strokes, { x: 0, y: 0, width: 1, height: 1 });
    const readIds = new Set<string>();
    for (const stroke of strokes) {
      const bytes = stroke.points;
      Object.defineProperty(stroke, 'points', { get: () => readIds.add(stroke.id) && bytes });
    }
    canvas.editor.selectTool(tool);
    canvas.drawStroke(points);
    expect(readIds.size).toBe(4);
  });
});

describe('surface cache', () => {
  it('shows the strokes of another writer', () => {
    canvas.drawStroke(LINE);
    canvas.getContent('page-1');
    copySurface(services.database, 'page-0', 'page-1');
    expect(canvas.getPolylines('page-1')).toEqual([LINE]);
  });

  it('keeps the content object of a surface that another writer did not change', () => {
    canvas.drawStroke(LINE);
    const content = canvas.getContent();
    fillPage('page-1', 1);
    expect(canvas.getContent()).toBe(content);
  });
});
