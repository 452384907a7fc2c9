import type { CDPSession, Locator, Page } from '@playwright/test';

/** A position in the window, in CSS pixels. */
export interface WindowPoint {
  x: number;
  y: number;
  /** From 0 to 1; 0.5 by default. */
  pressure?: number;
}

interface Box extends WindowPoint {
  width: number;
  height: number;
}

/** Measures after two animation frames, because the camera reaches the views on the next frame. */
export async function getBox(locator: Locator): Promise<Box> {
  await locator.waitFor({ state: 'attached' });
  await locator
    .page()
    .evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${String(locator)} is not visible`);
  return box;
}

export async function getBoxCenter(locator: Locator): Promise<WindowPoint> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

const sessions = new WeakMap<Page, Promise<CDPSession>>();

function getSession(page: Page): Promise<CDPSession> {
  const session = sessions.get(page) ?? page.context().newCDPSession(page);
  sessions.set(page, session);
  return session;
}

const PEN_EVENT_TYPES = { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' } as const;

async function sendPenEvent(
  page: Page,
  phase: keyof typeof PEN_EVENT_TYPES,
  { x, y, pressure = 0.5 }: WindowPoint,
): Promise<void> {
  const session = await getSession(page);
  await session.send('Input.dispatchMouseEvent', {
    type: PEN_EVENT_TYPES[phase],
    pointerType: 'pen',
    button: 'left',
    buttons: phase === 'up' ? 0 : 1,
    clickCount: phase === 'move' ? 0 : 1,
    force: phase === 'up' ? 0 : pressure,
    x,
    y,
  });
}

/** Draws one stroke with a pen. `beforeLift` runs while the pen rests on the last point. */
export async function drawWithPen(
  page: Page,
  points: readonly WindowPoint[],
  beforeLift?: () => Promise<unknown>,
): Promise<void> {
  const lastPoint = points.at(-1);
  if (!lastPoint) throw new RangeError('points is empty');
  // The events keep their order, and are not delayed by one frame each.
  const events = points.map((point, index) =>
    sendPenEvent(page, index === 0 ? 'down' : 'move', point),
  );
  // Otherwise the pen lifts without a round trip, which on a slow machine would count as a hold.
  if (beforeLift) await Promise.all(events).then(beforeLift);
  await Promise.all([...events, sendPenEvent(page, 'up', lastPoint)]);
}

/** `touchPoints` lists every finger that is down; it is empty for `touchEnd` and `touchCancel`. */
export async function sendTouchEvent(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  touchPoints: readonly WindowPoint[] = [],
): Promise<void> {
  const session = await getSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: touchPoints.map(({ x, y }, id) => ({ x, y, id })),
  });
}

/** Moves one finger along each of the equally long `paths` at the same time. */
export async function dragFingers(page: Page, ...paths: (readonly WindowPoint[])[]): Promise<void> {
  for (let index = 0; index < (paths[0]?.length ?? 0); index++) {
    const touchPoints = paths.flatMap((path) => path[index] ?? []);
    await sendTouchEvent(page, index === 0 ? 'touchStart' : 'touchMove', touchPoints);
  }
  await sendTouchEvent(page, 'touchEnd');
}

/** Returns the polyline through `vertices`, with `stepCount` samples on each side. */
export function tracePolyline(vertices: readonly WindowPoint[], stepCount = 8): WindowPoint[] {
  return vertices.flatMap((end, index) => {
    const start = vertices[index - 1];
    if (!start) return [end];
    return Array.from({ length: stepCount }, (_, stepIndex) => ({
      ...end,
      x: start.x + ((end.x - start.x) * (stepIndex + 1)) / stepCount,
      y: start.y + ((end.y - start.y) * (stepIndex + 1)) / stepCount,
    }));
  });
}

/** A page of the topmost canvas. Only pages near the viewport exist. */
export function getInkPage(page: Page, pageIndex = 0): Locator {
  return page.getByTestId(`ink-page-${pageIndex}`).last();
}

/** The committed ink of a page: one path per color and width, or per highlighter stroke. */
export function getInkPaths(page: Page, pageIndex = 0): Locator {
  return getInkPage(page, pageIndex).getByTestId('committed-ink').locator('path');
}

/** Draws a short zigzag near the middle of the visible part of a page. */
export async function scribbleOnPage(page: Page, pageIndex = 0): Promise<void> {
  const box = await getBox(getInkPage(page, pageIndex));
  const windowHeight = page.viewportSize()?.height ?? 0;
  const x = box.x + box.width / 3;
  const y = (Math.max(box.y, 0) + Math.min(box.y + box.height, windowHeight)) / 2;
  const vertices = [0, 1, 2, 3].map((index) => ({ x: x + index * 30, y: y + (index % 2) * 30 }));
  await drawWithPen(page, tracePolyline(vertices, 4));
}
