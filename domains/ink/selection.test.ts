import { UserFacingError } from '@/core/errors';
import { createTestCanvas, toPoints, type TestCanvas } from '@/test/createTestCanvas';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { getBounds } from './geometry';
import { getImageCorners } from './imageGeometry';
import { importImage } from './imageImport';
import { insertImage } from './insertImage';
import { getSelectionOutline, type SelectionOutline } from './selection';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  pasteClipboard,
  recolorSelection,
  setCropping,
} from './selectionCommands';

const LINE = toPoints(100, 100, 200, 200);
const LOOP = toPoints(80, 80, 220, 80, 220, 220, 80, 220);

let services: TestServices;
let canvas: TestCanvas;

function getOutline(): SelectionOutline {
  return getSelectionOutline(canvas.editor.state.getState().selection!.items, 1);
}

beforeEach(async () => {
  services = await createTestServices();
  canvas = createTestCanvas(services);
});

describe('lasso', () => {
  beforeEach(() => {
    canvas.drawStroke(LINE);
    canvas.editor.selectTool('lasso');
    canvas.drawStroke(LOOP);
  });

  it('selects only enclosed strokes', () => {
    canvas.editor.selectTool('ballpoint');
    canvas.drawStroke(toPoints(230, 100, 400, 100));
    canvas.editor.selectTool('lasso');
    canvas.drawStroke(LOOP);
    expect(canvas.editor.state.getState().selection?.items).toEqual([
      canvas.getContent().strokes[0],
    ]);
  });

  it('moves the selection', () => {
    canvas.drawStroke(toPoints(150, 150, 250, 180));
    expect(canvas.getPolylines()).toEqual([toPoints(200, 130, 300, 230)]);
  });

  it('resizes the selection about the opposite corner', () => {
    const [anchor, , corner] = getOutline().corners;
    canvas.drawStroke([corner!, { x: 2 * corner!.x - anchor!.x, y: 2 * corner!.y - anchor!.y }]);
    expect(getBounds(canvas.getPolylines().flat()).width).toBeCloseTo(200, 1);
  });

  it('keeps a selection dragged off the page on it', () => {
    canvas.drawStroke(toPoints(150, 150, 900, -400));
    const { x, y, width } = getBounds(canvas.getPolylines().flat());
    expect([Math.ceil(x + width), Math.floor(y)]).toEqual([600, 0]);
  });

  it('moves the selection to the page where it is dropped', () => {
    canvas.drawStroke(toPoints(150, 150, 150, 962));
    expect([canvas.getPolylines(), canvas.getPolylines('page-1')]).toEqual([[], [LINE]]);
  });

  it('recolors the selection', () => {
    recolorSelection(canvas.editor, 'pen', '#FF0000');
    expect(canvas.getContent().strokes).toMatchObject([{ color: '#FF0000' }]);
  });

  it('duplicates the selection beside the original', () => {
    duplicateSelection(canvas.editor);
    expect(canvas.getPolylines()).toEqual([LINE, toPoints(114, 114, 214, 214)]);
  });

  it('deletes the selection', () => {
    deleteSelection(canvas.editor);
    expect(canvas.getPolylines()).toEqual([]);
  });

  it('cuts and pastes into another document', () => {
    cutSelection(canvas.editor);
    const other = createTestCanvas(services, { pages: [{ id: 'other', width: 600, height: 400 }] });
    pasteClipboard(other.editor);
    expect([canvas.getPolylines(), canvas.getPolylines('other')]).toEqual([
      [],
      [toPoints(250, 150, 350, 250)],
    ]);
  });

  it('shrinks pasted items that are larger than the page', () => {
    copySelection(canvas.editor);
    const other = createTestCanvas(services, { pages: [{ id: 'other', width: 50, height: 50 }] });
    pasteClipboard(other.editor);
    expect(getBounds(canvas.getPolylines('other').flat()).width).toBeLessThan(50);
  });
});

describe('images', () => {
  const getImage = () => canvas.getContent().images[0]!;

  beforeEach(() =>
    insertImage(canvas.editor, { filePath: 'attachments/a.jpg', width: 2000, height: 1000 }),
  );

  it('selects the lasso, which offers Paste, when an image is copied under a pen', () => {
    canvas.editor.state.setState({ tool: 'ballpoint' });
    copySelection(canvas.editor);
    expect(canvas.editor.state.getState().tool).toBe('lasso');
  });

  it('inserts an image in the middle of the page with its aspect ratio', () => {
    expect(getImage()).toMatchObject({ centerX: 300, centerY: 400, width: 360, height: 180 });
  });

  it('snaps a rotation to a right angle', () => {
    canvas.drawStroke([getOutline().rotationHandle!, { x: 180, y: 403 }]);
    expect(getImage().rotation).toBe(90);
  });

  it('crops from a corner without moving the rest of the picture', () => {
    setCropping(canvas.editor, true);
    canvas.drawStroke(toPoints(120, 310, 300, 355));
    expect(getImage()).toMatchObject({ cropX: 0.5, cropY: 0.25, cropWidth: 0.5, cropHeight: 0.75 });
    expect(getImageCorners(getImage())[2]).toEqual({ x: 480, y: 490 });
  });

  it('restores a cropped part, up to the edge of the picture', () => {
    setCropping(canvas.editor, true);
    canvas.drawStroke(toPoints(120, 310, 300, 355));
    canvas.drawStroke(toPoints(300, 355, 10, 10));
    expect(getImage()).toMatchObject({ width: 360, height: 180, cropWidth: 1, cropHeight: 1 });
  });

  it('writes over an image once it is deselected', () => {
    canvas.drawStroke(toPoints(20, 20));
    canvas.drawStroke(toPoints(280, 400, 320, 400));
    expect(canvas.getPolylines()).toEqual([toPoints(280, 400, 320, 400)]);
  });

  it('selects an image with a tap of the lasso', () => {
    canvas.editor.selectTool('lasso');
    canvas.drawStroke(toPoints(300, 400));
    expect(canvas.editor.state.getState().selection?.items).toEqual([getImage()]);
  });
});

describe('importImage', () => {
  async function importBytes(bytes: Uint8Array) {
    const uri = `${services.files.cacheDirectoryUri}picked`;
    await services.files.writeBytes(uri, bytes);
    return importImage(services, uri);
  }

  it('stores a downscaled JPEG', async () => {
    expect(await importBytes(Uint8Array.of(0xff))).toEqual({
      filePath: expect.stringMatching(/^attachments\/.+\.jpg$/),
      width: 2000,
      height: 1500,
    });
  });

  it('keeps a PNG as a PNG', async () => {
    const { filePath } = await importBytes(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
    expect(filePath).toMatch(/\.png$/);
  });

  it('explains an unreadable image', async () => {
    await expect(importBytes(Uint8Array.of(0))).rejects.toThrow(UserFacingError);
  });
});
