import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import {
  drawWithPen,
  getBox,
  getBoxCenter,
  getInkPage,
  tracePolyline,
  type WindowPoint,
} from './pen';
import { getButton, pickFiles, selectMenuItem, type TestFile } from './preview';

/** Returns a polyline through a flat list of x and y offsets from `origin`. */
export function tracePath(origin: WindowPoint, offsets: number[]): WindowPoint[] {
  const vertices = offsets
    .filter((_, index) => index % 2 === 0)
    .map((x, index) => ({ x: origin.x + x, y: origin.y + (offsets[2 * index + 1] ?? 0) }));
  return tracePolyline(vertices);
}

/** Like `tracePath`, from the first page's top left corner. */
export async function tracePagePath(page: Page, ...offsets: number[]): Promise<WindowPoint[]> {
  return tracePath(await getBox(getInkPage(page)), offsets);
}

export async function drawOnPage(page: Page, ...coordinates: number[]): Promise<void> {
  await drawWithPen(page, await tracePagePath(page, ...coordinates));
}

export async function dragHandle(
  page: Page,
  testId: string,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const start = await getBoxCenter(page.getByTestId(testId));
  await drawWithPen(page, tracePolyline([start, { x: start.x + deltaX, y: start.y + deltaY }]));
}

export function getToolButton(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

/** A 400 by 300 pixel picture of a sun over a hill. */
export function createImageFile(): TestFile {
  const png = new PNG({ width: 400, height: 300 });
  for (let index = 0; index < png.width * png.height; index++) {
    const [x, y] = [index % png.width, Math.floor(index / png.width)];
    const skyColor = Math.hypot(x - 300, y - 80) < 40 ? [250, 204, 21] : [147, 197, 253];
    png.data.set([...(y > 210 + 30 * Math.sin(x / 60) ? [22, 163, 74] : skyColor), 255], index * 4);
  }
  return { name: 'hill.png', buffer: PNG.sync.write(png) };
}

export async function insertImageFile(
  page: Page,
  file: TestFile,
  labels = { insert: 'Insert image', library: 'Choose a photo' },
): Promise<void> {
  await getButton(page, labels.insert).click();
  await pickFiles(page, [file], () => selectMenuItem(page, labels.library));
}
