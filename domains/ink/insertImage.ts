import type { InkEditor } from './editor';
import { getCenter } from './geometry';
import type { ImportedImage } from './imageImport';
import type { SurfaceImage } from './model';
import { IDENTITY_TRANSFORM } from './selection';
import { placeItems } from './selectionCommands';

/** The fraction of the visible region that a new image fills. */
const INITIAL_COVERAGE = 0.6;

/** Places the image in the middle of the canvas, and selects it. */
export function insertImage(editor: InkEditor, { filePath, width, height }: ImportedImage): void {
  const target = editor.viewport.getInsertionTarget();
  if (!target) return;
  const { page, region } = target;
  const center = getCenter(region);
  const scale = INITIAL_COVERAGE * Math.min(region.width / width, region.height / height);
  const image: SurfaceImage = {
    kind: 'image',
    id: editor.services.random.createUuid(),
    surfaceId: page.id,
    stackingIndex: 0,
    filePath,
    centerX: center.x,
    centerY: center.y,
    width: width * scale,
    height: height * scale,
    rotation: 0,
    cropX: 0,
    cropY: 0,
    cropWidth: 1,
    cropHeight: 1,
  };
  placeItems(editor, [image], page, IDENTITY_TRANSFORM);
}
