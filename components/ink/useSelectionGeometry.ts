import { useStore } from 'zustand';

import { getPageCamera, toCanvasPoint, type Camera } from '@/domains/ink/camera';
import type { InkEditor } from '@/domains/ink/editor';
import type { InkItem } from '@/domains/ink/model';
import {
  getSelectionOutline,
  IDENTITY_TRANSFORM,
  type Selection,
  type SelectionOutline,
} from '@/domains/ink/selection';

/** A selection where it is shown, which differs from where it is stored during a drag. */
interface SelectionGeometry extends SelectionOutline {
  items: readonly InkItem[];
  /** Maps the items' coordinates to dp on the canvas, as the outline already is. */
  itemCamera: Camera;
  isDragging: boolean;
}

/** Re-renders on every frame of a scroll or a drag. Null when the page has left the canvas. */
export function useSelectionGeometry(
  editor: InkEditor,
  selection: Selection,
): SelectionGeometry | null {
  const camera = useStore(editor.viewport.motion, (state) => state.camera);
  const drag = useStore(editor.state, (state) => state.drag);
  const placed = editor.viewport.findPageById(selection.surfaceId);
  if (!placed) return null;
  const { items, transform } = drag ?? { items: selection.items, transform: IDENTITY_TRANSFORM };
  const itemCamera = {
    ...toCanvasPoint(getPageCamera(camera, placed), transform),
    scale: camera.scale * transform.scale,
  };
  const { corners, rotationHandle } = getSelectionOutline(items, itemCamera.scale);
  return {
    items,
    itemCamera,
    isDragging: drag !== null,
    corners: corners.map((corner) => toCanvasPoint(itemCamera, corner)),
    rotationHandle: rotationHandle && toCanvasPoint(itemCamera, rotationHandle),
  };
}
