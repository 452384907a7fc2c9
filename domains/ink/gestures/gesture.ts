import { getPageCamera, toDocumentPoint, type PlacedPage } from '../camera';
import type { InkEditor } from '../editor';
import type { Point } from '../geometry';
import type { InkPoint } from '../model';

/** What a tool does between pen down and pen up. Positions are in dp on the canvas. */
export interface ToolGesture {
  /** Receives every sample, starting with the one at pen down. */
  move(position: InkPoint): void;
  /** Commits the gesture as at most one undo step. */
  commit(): void;
  /** Removes what the gesture shows. It follows `commit`, or replaces it on cancellation. */
  dispose(): void;
}

/** In dp per point. */
export function getScale(editor: InkEditor): number {
  return editor.viewport.motion.getState().camera.scale;
}

export function toPagePoint(editor: InkEditor, placed: PlacedPage, position: Point): Point {
  return toDocumentPoint(getPageCamera(editor.viewport.motion.getState().camera, placed), position);
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
