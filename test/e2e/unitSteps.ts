import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { en } from '@/core/i18n/en';
import { createDemoId } from '@/dev/demo/ids';
import { convertFileNameToTitle } from '@/domains/units/fileFormats';

import {
  captureSharedFile,
  expect,
  getButton,
  pickFiles,
  selectMenuItem,
  type TestFile,
} from './preview';

export const EMPTY_UNIT_PATH = `/unit/${createDemoId('unit:proportionality')}`;
export const DEMO_UNIT_PATH = `/unit/${createDemoId('unit:linearEquations')}`;
export const DEMO_PDF_PATH = `/material/${createDemoId('material:balanceMethod')}`;

/** The test answers this address itself. */
export const LINK_URL = 'http://127.0.0.1/applet';

export function createFile(name: string, bytes: Uint8Array): TestFile {
  return { name, buffer: Buffer.from(bytes) };
}

/** A 4:3 PNG of a parabola. */
export function createGraphImage(): Uint8Array {
  const image = new PNG({ width: 400, height: 300 });
  for (let index = 0; index < image.width * image.height; index++) {
    const [x, y] = [(index % image.width) - 200, 250 - Math.floor(index / image.width)];
    const gridColor = x % 25 === 0 || y % 25 === 0 ? [205, 215, 235] : [255, 255, 255];
    const isOnCurve = Math.abs(y - x ** 2 / 100) < 2 * Math.hypot(1, x / 50);
    image.data.set([...(isOnCurve ? [29, 97, 231] : gridColor), 255], index * 4);
  }
  return PNG.sync.write(image);
}

function getItem(page: Page, title: string): Locator {
  return page.getByRole('listitem').getByText(title, { exact: true }).filter({ visible: true });
}

export async function chooseSource(
  page: Page,
  source: keyof typeof en.units.kind,
  text = en,
): Promise<void> {
  await getButton(page, text.units.add.title).click();
  await getButton(page, text.units.kind[source]).click();
}

/** Adds the files to the open unit. The app takes each one's kind from its name. */
export async function addFiles(page: Page, files: TestFile[], text = en): Promise<void> {
  await pickFiles(page, files, () => chooseSource(page, 'pdf', text));
  await expect(getItem(page, convertFileNameToTitle(files[0]!.name))).toBeVisible();
}

export async function addLink(page: Page, title: string, text = en): Promise<void> {
  await chooseSource(page, 'link', text);
  await page.getByLabel(text.units.link.address).fill(LINK_URL);
  await page.getByLabel(text.units.unit.title, { exact: true }).fill(title);
  await getButton(page, text.common.action.create).click();
  await expect(getItem(page, title)).toBeVisible();
}

export async function openItem(page: Page, title: string): Promise<void> {
  await getItem(page, title).click();
}

export async function selectItemAction(
  page: Page,
  title: string,
  action: string,
  text = en,
): Promise<void> {
  await getButton(page, text.common.action.moreFor.replace('{{name}}', title)).click();
  await selectMenuItem(page, action);
}

export async function selectScreenAction(page: Page, action: string, text = en): Promise<void> {
  await getButton(page, text.common.action.more).click();
  await selectMenuItem(page, action);
}

export function confirmShare(page: Page, text = en): Promise<TestFile> {
  return captureSharedFile(page, () => getButton(page, text.common.action.share).click());
}

/** Picks the unit file from the open group page. */
export function pickUnitFile(page: Page, file: TestFile, text = en): Promise<void> {
  return pickFiles(page, [file], () => getButton(page, text.units.file.import).click());
}
