import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

const RENDER_DELAY_MS = Number(process.env.TEST_RENDER_DELAY_MS ?? 0);

/**
 * Runs in the page. React schedules every render that is not urgent, such as a navigation, through a
 * `MessagePort`. Delaying the first message of each makes a test fail that races with the render.
 */
function delayRenders(delayMs: number): void {
  const { postMessage } = MessagePort.prototype;
  MessagePort.prototype.postMessage = function (message: unknown): void {
    const isContinuation = window.event instanceof MessageEvent;
    setTimeout(() => postMessage.call(this, message), isContinuation ? 0 : delayMs);
  };
}

async function waitForApp(page: Page): Promise<void> {
  await page
    .locator('#root')
    .getByRole('button')
    .or(page.getByRole('heading'))
    .first()
    .waitFor({ timeout: 90_000 });
  if (RENDER_DELAY_MS > 0) await page.evaluate(delayRenders, RENDER_DELAY_MS);
}

/** Keeps a test without demo data independent of the day on which it runs. */
const EMPTY_INSTALLATION_TIME = '2027-01-19T12:00';

/** Installs the app afresh, empty or with the demo data, and opens `path`. */
export async function installApp(page: Page, seed: 'demo' | 'empty', path = '/'): Promise<void> {
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}seed=${seed}`);
  await waitForApp(page);
  if (seed === 'empty') await setCondition(page, 'clock', EMPTY_INSTALLATION_TIME);
}

/** Ends the app and starts it again with its stored data, at `path` or where it was. */
export async function restartApp(page: Page, path = page.url()): Promise<void> {
  await runCommand(page, 'flushStorage');
  await page.goto(path);
  await waitForApp(page);
}

export async function setCondition(page: Page, name: string, value: string): Promise<void> {
  await page.evaluate((args) => window.pautaPreview.setCondition(args.name, args.value), {
    name,
    value,
  });
}

export function runCommand(page: Page, name: string, parameter?: unknown): Promise<unknown> {
  return page.evaluate((args) => window.pautaPreview.runCommand(args.name, args.parameter), {
    name,
    parameter,
  });
}

/** The topmost match: a sheet's controls follow those of the screen under it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Visible text only: screens lower in the stack stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function selectMenuItem(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('menuitem', { name }).first().click();
}

/** Sets a `DateField` (`yyyy-MM-dd`) or a `TimeField` (`HH:mm`). */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await page.getByTestId('date-time-picker').fill(value);
  await getButton(page, /^(Done|Hecho)$/).click();
}

export interface TestFile {
  name: string;
  buffer: Buffer;
}

/** Runs `action` and returns the file that it shares or prints. */
export async function captureSharedFile(
  page: Page,
  action: () => Promise<unknown>,
): Promise<TestFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    action(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Runs `action` and answers the document or image picker that it opens. */
export async function pickFiles(
  page: Page,
  files: TestFile[],
  action: () => Promise<unknown>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}
