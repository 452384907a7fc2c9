import type { PlacedPage } from '../camera';
import type { InkEditor, SelectionDrag } from '../editor';
import { getAngleDegrees, getDistance, isInsidePolygon, snapAngle, type Point } from '../geometry';
import { cropImage, getImageCenter } from '../imageGeometry';
import {
  getSelectionOutline,
  getSingleImage,
  IDENTITY_TRANSFORM,
  type Selection,
} from '../selection';
import { placeItems, setCropping } from '../selectionCommands';
import { getScale, toPagePoint, type ToolGesture } from './gesture';

const HANDLE_RADIUS_DP = 22;
const MIN_DRAG_DISTANCE_DP = 3;
const MIN_DIAGONAL_DP = 28;

/** The part of a selection under a pointer. */
interface Grip {
  selection: Selection;
  placed: PlacedPage;
  isMove: boolean;
  /** `point` is in the coordinates of the selection's page. */
  getDrag(point: Point): SelectionDrag;
}

export function findGrip(editor: InkEditor, position: Point): Grip | null {
  const { selection } = editor.state.getState();
  const placed = selection && editor.viewport.findPageById(selection.surfaceId);
  if (!placed) return null;
  const { items, isCropping } = selection;
  const scale = getScale(editor);
  const start = toPagePoint(editor, placed, position);
  const { corners, rotationHandle } = getSelectionOutline(items, scale);
  const image = getSingleImage(items);
  const isInside = isInsidePolygon(start, corners);
  const createGrip = (getDrag: Grip['getDrag'], isMove = false): Grip => ({
    selection,
    placed,
    isMove,
    getDrag,
  });

  if (
    image &&
    rotationHandle &&
    !isCropping &&
    getDistance(start, rotationHandle) * scale < HANDLE_RADIUS_DP
  ) {
    const center = getImageCenter(image);
    return createGrip((point) => {
      const turn = getAngleDegrees(center, point) - getAngleDegrees(center, start);
      const rotation = snapAngle(image.rotation + turn, 45, 4) % 360;
      return { items: [{ ...image, rotation }], transform: IDENTITY_TRANSFORM };
    });
  }

  // Handles reach less far inwards, so that a small selection can still be moved.
  const reach = (isInside ? HANDLE_RADIUS_DP / 2 : HANDLE_RADIUS_DP) / scale;
  const distances = corners.map((corner) => getDistance(start, corner));
  const cornerIndex = distances.indexOf(Math.min(...distances));
  const corner = corners[cornerIndex];
  const anchor = corners[(cornerIndex + 2) % corners.length];
  if (corner && anchor && getDistance(start, corner) < reach) {
    return createGrip(({ x, y }) => {
      const point = { x: corner.x + x - start.x, y: corner.y + y - start.y };
      if (image && isCropping) {
        return { items: [cropImage(image, cornerIndex, point)], transform: IDENTITY_TRANSFORM };
      }
      const diagonal = Math.max(getDistance(anchor, point), MIN_DIAGONAL_DP / scale);
      const factor = diagonal / getDistance(anchor, corner);
      return {
        items,
        transform: { x: anchor.x * (1 - factor), y: anchor.y * (1 - factor), scale: factor },
      };
    });
  }

  if (!isInside) return null;
  return createGrip(
    ({ x, y }) => ({ items, transform: { x: x - start.x, y: y - start.y, scale: 1 } }),
    true,
  );
}

/** A touch beside the selection leaves no mark, and dismisses it unless it becomes a pinch. */
export function startDeselection(editor: InkEditor): ToolGesture {
  return { move: () => undefined, commit: () => editor.selectItems([]), dispose: () => undefined };
}

/** Moves, resizes, rotates or crops the selection. A move ends on the page under the pointer. */
export function startSelectionDrag(
  editor: InkEditor,
  grip: Grip,
  startPosition: Point,
): ToolGesture {
  const { selection, placed } = grip;
  const draft = { removed: selection.items, added: [] };
  let lastPosition = startPosition;
  return {
    move(position) {
      lastPosition = position;
      const isDragging = editor.state.getState().drag !== null;
      if (!isDragging && getDistance(startPosition, position) < MIN_DRAG_DISTANCE_DP) return;
      editor.state.setState({ draft, drag: grip.getDrag(toPagePoint(editor, placed, position)) });
    },
    commit() {
      const { drag } = editor.state.getState();
      if (!drag) return;
      const target = (grip.isMove && editor.viewport.findPageAt(lastPosition)) || placed;
      const { x, y, scale } = drag.transform;
      const transform = { x: x + placed.x - target.x, y: y + placed.y - target.y, scale };
      placeItems(editor, drag.items, target.page, transform, selection.items);
      setCropping(editor, selection.isCropping);
    },
    dispose: () => editor.state.setState({ draft: null, drag: null }),
  };
}
