import { createPages, createTestCanvas, type TestCanvas } from '@/test/createTestCanvas';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { MAX_ZOOM, toDocumentPoint } from './camera';
import { WHEEL_TIMEOUT_MS } from './inputRouter';
import type { Viewport } from './viewport';

const CENTER = { x: 324, y: 450 };

let services: TestServices;
let canvas: TestCanvas;
let viewport: Viewport;

const getCamera = () => viewport.motion.getState().camera;
const getFrames = () => viewport.frames.getState();

function dragBy(x: number, y: number): void {
  for (let step = 0; step < 5; step++) {
    services.clock.advance(16);
    viewport.move(CENTER, { x: CENTER.x + x / 5, y: CENTER.y + y / 5 }, 1);
  }
}

function zoomBy(scaleFactor: number): void {
  viewport.move(CENTER, CENTER, scaleFactor);
  viewport.stop();
}

beforeEach(async () => {
  services = await createTestServices();
  canvas = createTestCanvas(services, { pages: createPages(500) });
  viewport = canvas.editor.viewport;
});

it('mounts only the pages near the canvas', () => {
  viewport.configure({ ...canvas.options, pageIndex: 250 });
  expect(getFrames().mountedPages.map(({ placed }) => placed.index)).toEqual([249, 250, 251]);
});

it('keeps the frame of a page while scrolling at fit zoom', () => {
  const frame = getFrames().mountedPages[0]?.frame;
  dragBy(0, -500);
  viewport.stop();
  expect(getFrames().mountedPages[0]?.frame).toBe(frame);
});

it('keeps scrolling after a fling', () => {
  dragBy(0, -200);
  viewport.release();
  canvas.runAnimation();
  expect(getCamera().y).toBeLessThan(-1000);
});

it('stays where a resting finger lifts', () => {
  dragBy(0, -200);
  const { y } = getCamera();
  services.clock.advance(300);
  viewport.release();
  canvas.runAnimation();
  expect(getCamera().y).toBe(y);
});

it('reports the page being read', () => {
  dragBy(0, -1500);
  expect(getFrames().pageIndex).toBe(2);
});

it('zooms about the fingers', () => {
  const before = toDocumentPoint(getCamera(), CENTER);
  zoomBy(4);
  expect(toDocumentPoint(getCamera(), CENTER)).toEqual(before);
});

it.each([
  [0.1, 1],
  [50, MAX_ZOOM],
])('limits a pinch by %d to zoom %d', (scaleFactor, expectedZoom) => {
  zoomBy(scaleFactor);
  expect(getFrames().zoom).toBe(expectedZoom);
});

describe('on a canvas shorter than a page', () => {
  const size = { width: 648, height: 448 };
  beforeEach(() => viewport.configure({ ...canvas.options, size }));

  it('zooms out to the whole page', () => {
    zoomBy(0.1);
    expect(getFrames().zoom).toBe(0.5);
  });

  it('stops at fit a pinch that starts zoomed in', () => {
    zoomBy(3);
    zoomBy(0.1);
    expect(getFrames().zoom).toBe(1);
  });
});

it('keeps the zoom after a jump, at the top left corner of the page', () => {
  zoomBy(2);
  viewport.configure({ ...canvas.options, pageIndex: 40 });
  expect(getFrames().zoom).toBe(2);
  expect(viewport.getInsertionTarget()?.region).toMatchObject({ x: 0, y: 0 });
});

it('rasterizes at the settled scale, within 2.5 canvas areas', () => {
  zoomBy(MAX_ZOOM);
  const { region, scale } = getFrames().mountedPages[0]!.frame;
  expect(scale).toBe(MAX_ZOOM);
  expect(region.width * region.height * scale ** 2).toBeLessThan(2.5 * 648 * 900);
});

it('keeps the view across a rotation', () => {
  dragBy(0, -300);
  zoomBy(2);
  const { view } = getFrames();
  viewport.configure({ ...canvas.options, size: { width: 900, height: 648 } });
  expect(getFrames().view).toEqual({
    pageId: 'page-0',
    x: expect.closeTo(view!.x),
    y: expect.closeTo(view!.y),
    zoom: 2,
  });
});

it('keeps the view when a page is inserted above it', () => {
  dragBy(0, -300);
  viewport.stop();
  const { view } = getFrames();
  const pages = [{ id: 'inserted', width: 600, height: 800 }, ...canvas.options.pages];
  viewport.configure({ ...canvas.options, pages, pageIndex: 1 });
  expect(getFrames().view).toEqual(view);
});

it.each([
  [-60, null],
  [-200, 'pullPastEnd'],
])('answers a pull of %d dp past the last page with %s', (distance, expectedResult) => {
  viewport.configure({ ...canvas.options, pages: createPages(1) });
  dragBy(0, distance);
  expect(viewport.release()).toBe(expectedResult);
});

it('offers the part of the page below the toolbar for an insertion', () => {
  viewport.configure({ ...canvas.options, toolbarInset: 80 });
  dragBy(0, -200);
  expect(viewport.getInsertionTarget()?.region).toEqual({ x: 0, y: 200, width: 600, height: 600 });
});

it('springs back after a pull', () => {
  const { y } = getCamera();
  dragBy(0, 200);
  viewport.release();
  canvas.runAnimation();
  expect(getCamera().y).toBe(y);
});

it('turns the page on a swipe in the single layout', () => {
  viewport.configure({ ...canvas.options, layout: 'single' });
  dragBy(-120, 0);
  viewport.release();
  expect(getFrames().mountedPages.map(({ placed }) => placed.index)).toEqual([1]);
});

it.each([
  [120, 'swipePastFirstPage'],
  [-120, 'swipePastLastPage'],
])('answers a swipe of %d dp on the only page with %s', (distance, expectedResult) => {
  viewport.configure({ ...canvas.options, pages: createPages(1), layout: 'single' });
  dragBy(distance, 0);
  expect(viewport.release()).toBe(expectedResult);
});

describe('a mouse wheel', () => {
  const turnWheel = (deltaY: number, isZoom = false): void =>
    canvas.sendWheel({ ...CENTER, deltaX: 0, deltaY, isZoom });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('scrolls by its delta', () => {
    const { y } = getCamera();
    turnWheel(120);
    expect(getCamera().y).toBe(y - 120);
  });

  it('stops at the start of the document', () => {
    const { y } = getCamera();
    turnWheel(-120);
    expect(getCamera().y).toBe(y);
  });

  it('zooms with the Control key, and settles after the timeout', () => {
    turnWheel(-240, true);
    jest.advanceTimersByTime(WHEEL_TIMEOUT_MS);
    expect(getFrames().view?.zoom).toBe(2);
  });

  it('is ignored while the pen writes', () => {
    const { y } = getCamera();
    canvas.sendInput('down', { x: 100, y: 100 });
    turnWheel(120);
    expect(getCamera().y).toBe(y);
  });
});
