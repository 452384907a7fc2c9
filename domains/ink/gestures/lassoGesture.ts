import type { PlacedPage } from '../camera';
import type { InkEditor } from '../editor';
import { getDistance, type Point } from '../geometry';
import { liveInk, showGuide } from '../liveInk';
import { findEnclosedItems, findTopItem } from '../selection';
import { formatPoint, getScale, toPagePoint, type ToolGesture } from './gesture';

const MIN_VERTEX_DISTANCE_DP = 5;
const TAP_RADIUS_DP = 8;

/** Selects what the loop encloses, or the item under a tap. */
export function startLasso(editor: InkEditor, placed: PlacedPage): ToolGesture {
  const surfaceId = placed.page.id;
  const scale = getScale(editor);
  const loop: Point[] = [];
  let guideData = '';
  return {
    move(position) {
      const point = toPagePoint(editor, placed, position);
      const previous = loop.at(-1);
      if (previous && getDistance(previous, point) * scale < MIN_VERTEX_DISTANCE_DP) return;
      loop.push(point);
      guideData += `${previous ? 'L' : 'M'}${formatPoint(point)}`;
      showGuide(surfaceId, guideData);
    },
    commit() {
      const content = editor.surfaces.getContent(surfaceId);
      if (loop.length > 2) return editor.selectItems(findEnclosedItems(content, loop));
      const item = loop[0] && findTopItem(content, loop[0], TAP_RADIUS_DP / scale);
      editor.selectItems(item ? [item] : []);
    },
    dispose: () => liveInk.setState({ guideData: '' }),
  };
}
