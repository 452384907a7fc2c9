import { createDemoId } from '@/dev/demo/ids';

import {
  createImageFile,
  dragHandle,
  getToolButton,
  insertImageFile,
  tracePath,
} from '../e2e/inkSteps';
import { dragFingers, drawWithPen, getBox, getInkPage } from '../e2e/pen';
import { getButton, getText, installApp, setCondition } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

const DEMO_PAGE_INDEX = 2;

defineScreenshots('ink', async ({ page, text: { ink, common }, capture }) => {
  await installApp(page, 'demo', `/notebook/${createDemoId('notebook:equations')}`);
  const pageBox = await getBox(getInkPage(page, DEMO_PAGE_INDEX));
  const traceInPercent = (...percents: number[]) =>
    tracePath(
      pageBox,
      percents.map((percent) => (percent * pageBox.width) / 100),
    );

  await getToolButton(page, ink.tool.fountainPen).click();
  await getButton(page, ink.colorName.custom).click();
  await capture('ink', 'pen-options');
  await page.keyboard.press('Escape');
  await getToolButton(page, ink.tool.eraser).click();
  await getToolButton(page, ink.tool.eraser).click();
  await capture('ink', 'eraser-options');
  await page.keyboard.press('Escape');

  await getToolButton(page, ink.tool.fountainPen).click();
  const loops = Array.from({ length: 90 }, (_, index) => ({
    x: pageBox.x + pageBox.width * (0.55 + index / 300 + Math.cos(index / 2) / 30),
    y: pageBox.y + pageBox.width * (0.75 + Math.sin(index / 2) / 24),
    pressure: (1 + Math.cos(index / 2)) / 2,
  }));
  await drawWithPen(page, loops, () => capture('ink', 'writing'));

  await getToolButton(page, ink.tool.lasso).click();
  await drawWithPen(page, traceInPercent(8, 22, 55, 21, 58, 42, 7, 44, 7, 26), () =>
    capture('ink', 'lasso'),
  );
  await capture('ink', 'selection');
  await drawWithPen(page, traceInPercent(25, 32, 60, 62), () => capture('ink', 'dragging'));
  await getButton(page, common.action.undo).click();

  await getToolButton(page, ink.tool.laser).click();
  await drawWithPen(page, traceInPercent(10, 30, 50, 31, 14, 35, 48, 36), () =>
    capture('ink', 'laser'),
  );

  await insertImageFile(page, createImageFile(), ink.image);
  await dragHandle(page, 'rotation-handle', 30, 0);
  await capture('ink', 'image');
  await getButton(page, ink.selection.crop).click();
  await dragHandle(page, 'corner-handle-0', 50, 30);
  await capture('ink', 'crop');
  await getButton(page, common.action.done).click();

  await getToolButton(page, ink.tool.highlighter).click();
  await setCondition(page, 'storage', 'full');
  await drawWithPen(page, traceInPercent(10, 36, 40, 36), () => capture('ink', 'highlighting'));
  await capture('ink', 'unsaved');
  await getButton(page, common.action.undo).click();
  await getText(page, ink.lowStorage.title).waitFor();
  await capture('ink', 'low-storage');
  await getButton(page, ink.lowStorage.dismiss).click();
  await getText(page, ink.lowStorage.title).waitFor({ state: 'hidden' });
  await setCondition(page, 'storage', 'available');

  await dragFingers(page, traceInPercent(27, 20, 10, 20), traceInPercent(33, 20, 50, 20));
  await capture('ink', 'zoomed');
});
