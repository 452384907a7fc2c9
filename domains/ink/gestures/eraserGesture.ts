import type { InkEditor } from '../editor';
import { eraseStrokes, type Erasure } from '../eraser';
import type { Point } from '../geometry';
import { liveInk, showGuide } from '../liveInk';
import type { InkChange } from '../model';
import { eraserPreference } from '../tools';
import { formatPoint, getScale, toPagePoint, type ToolGesture } from './gesture';

function buildCircleData({ x, y }: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1 `;
  const left = formatPoint({ x: x - radius, y });
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}`;
}

/** Erases on every page that the pointer crosses. */
export function startErasing(editor: InkEditor): ToolGesture {
  const { preferences, random } = editor.services;
  const { mode, radius: radiusDp, returnsToPreviousTool } = preferences.get(eraserPreference);
  const radius = radiusDp / getScale(editor);
  const erasures = new Map<string, Erasure>();
  let previousPosition: Point | undefined;

  function getChange(): InkChange {
    return {
      removed: [...erasures.values()].flatMap(({ removed }) => removed),
      added: [...erasures.values()].flatMap(({ added }) => added),
    };
  }

  return {
    move(position) {
      const placed = editor.viewport.findPageAt(position);
      if (!placed) return;
      const surfaceId = placed.page.id;
      const start = toPagePoint(editor, placed, previousPosition ?? position);
      const end = toPagePoint(editor, placed, position);
      previousPosition = position;
      showGuide(surfaceId, buildCircleData(end, radius));

      const { strokes } = editor.surfaces.getContent(surfaceId);
      const before = erasures.get(surfaceId) ?? { removed: [], added: [] };
      const after = eraseStrokes(strokes, before, { start, end, radius }, mode, random.createUuid);
      if (after === before) return;
      erasures.set(surfaceId, after);
      editor.state.setState({ draft: getChange() });
    },
    commit() {
      editor.commitChange(getChange());
      const { tool, previousTool } = editor.state.getState();
      if (returnsToPreviousTool && tool === 'eraser') editor.selectTool(previousTool);
    },
    dispose() {
      editor.state.setState({ draft: null });
      liveInk.setState({ guideData: '' });
    },
  };
}
