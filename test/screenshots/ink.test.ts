import { createDemoId } from '@/dev/demo/ids';

import {
  createImageFile,
  dragHandle,
  drawOnPage,
  getBox,
  getToolButton,
  insertImageFile,
  tracePagePath,
} from '../e2e/inkSteps';
import { dragFingers, drawWithPen, getInkPage } from '../e2e/pen';
import { getButton, installApp, setCondition } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('ink', async ({ page, text: { ink, common }, capture }) => {
  await installApp(page, 'demo', `/notebook/${createDemoId('notebook:equations')}`);
  const { width } = await getBox(getInkPage(page));
  const scaleToPage = (...percents: number[]): number[] =>
    percents.map((percent) => (percent * width) / 100);

  await getToolButton(page, ink.tool.fountainPen).click();
  await getButton(page, ink.colorName.custom).click();
  await capture('ink', 'pen-options');
  await page.keyboard.press('Escape');
  await getToolButton(page, ink.tool.eraser).click();
  await getToolButton(page, ink.tool.eraser).click();
  await capture('ink', 'eraser-options');
  await page.keyboard.press('Escape');

  await dragFingers(
    page,
    await tracePagePath(page, ...scaleToPage(27, 20, 10, 20)),
    await tracePagePath(page, ...scaleToPage(33, 20, 50, 20)),
  );
  await capture('ink', 'zoomed');
  await getButton(page, /^Zoom /).click();

  await getToolButton(page, ink.tool.lasso).click();
  await drawWithPen(
    page,
    await tracePagePath(page, ...scaleToPage(8, 22, 55, 21, 58, 42, 7, 44, 7, 26)),
    () => capture('ink', 'lasso'),
  );
  await capture('ink', 'selection');

  await getToolButton(page, ink.tool.laser).click();
  await drawWithPen(
    page,
    await tracePagePath(page, ...scaleToPage(10, 30, 50, 31, 14, 35, 48, 36)),
    () => capture('ink', 'laser'),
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
  await drawOnPage(page, ...scaleToPage(10, 40, 40, 40));
  await capture('ink', 'unsaved');
});
