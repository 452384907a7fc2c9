import { chromium, type Browser } from '@playwright/test';

import type { PrintRequest } from '../../core/ports/documents.ts';
import { CHROMIUM_ARGUMENTS, findChromium } from './chromium.mts';

const POINTS_PER_INCH = 72;

let browserPromise: Promise<Browser> | undefined;

/** Prints with the limits of expo-print: one page size, and no resource except data URIs. */
export async function printPdf({ html, width, height }: PrintRequest): Promise<Uint8Array> {
  browserPromise ??= chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
    handleSIGTERM: false,
  });
  const page = await (await browserPromise).newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}
