import type { PlacedPage } from '../camera';
import type { InkEditor } from '../editor';
import { liveInk } from '../liveInk';
import { formatPoint, toPagePoint, type ToolGesture } from './gesture';

/** The trail stays this long after the pen lifts, so that several marks can be shown together. */
export const LASER_TIMEOUT_MS = 900;

let clearTrailTimeoutId: ReturnType<typeof setTimeout> | undefined;

/** Leaves a trail that is never stored. */
export function startLaser(editor: InkEditor, placed: PlacedPage): ToolGesture {
  const surfaceId = placed.page.id;
  const previous = liveInk.getState();
  const earlierData = previous.surfaceId === surfaceId ? previous.laserData : '';
  let markData = '';
  clearTimeout(clearTrailTimeoutId);
  return {
    move(position) {
      const point = formatPoint(toPagePoint(editor, placed, position));
      markData += markData ? `L${point}` : `M${point}h0.01`;
      liveInk.setState({ surfaceId, laserData: earlierData + markData, hasLaser: true });
    },
    commit: () => undefined,
    dispose() {
      clearTrailTimeoutId = setTimeout(() => liveInk.setState({ laserData: '' }), LASER_TIMEOUT_MS);
    },
  };
}
