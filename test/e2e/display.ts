import type { Page } from '@playwright/test';

import { setCondition } from './preview';

/** Plugs in the fake display and returns its window. */
export async function connectDisplay(page: Page): Promise<Page> {
  const [display] = await Promise.all([
    page.waitForEvent('popup'),
    setCondition(page, 'display', 'connected'),
  ]);
  await display.setViewportSize({ width: 1280, height: 720 });
  await page.bringToFront();
  return display;
}
