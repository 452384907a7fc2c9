import type { FileStorage } from '@/core/ports/fileStorage';
import { html, type Html } from '@/core/print/html';
import type { SurfaceContent } from '@/domains/ink/model';
import { buildSurfaceMarkup } from '@/domains/ink/printMarkup';

import type { PageSize, Paper } from './paper';
import { getPaperGeometry } from './paperGeometry';

/** A block as tall as the sheet makes some web views add a blank sheet after it. */
const PAGE_HEIGHT_TOLERANCE_PERCENT = 0.1;

export interface PrintPage {
  content: SurfaceContent;
  /** Null prints on a plain white sheet. */
  paper: Paper | null;
}

function buildPaperMarkup(paper: Paper, size: PageSize): Html {
  const { backgroundColor, paths } = getPaperGeometry(paper, size);
  // prettier-ignore
  const pathElements = paths.map(({ data, color, width, lineCap }) =>
    html`<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${lineCap}"/>`,
  );
  // prettier-ignore
  return html`<rect width="${size.width}" height="${size.height}" fill="${backgroundColor}"/>${pathElements}`;
}

async function buildPageMarkup(
  files: FileStorage,
  { content, paper }: PrintPage,
  size: PageSize,
): Promise<Html> {
  const surfaceMarkup = await buildSurfaceMarkup(files, content);
  // prettier-ignore
  return html`<section><svg viewBox="0 0 ${size.width} ${size.height}" preserveAspectRatio="xMinYMin slice">
${paper && buildPaperMarkup(paper, size)}${surfaceMarkup}</svg></section>`;
}

/**
 * Returns a document with one sheet of vector graphics per page. Lengths are relative to the width
 * of the sheet, because the size of a CSS pixel in print differs between platforms.
 */
export async function buildPagesHtml(
  files: FileStorage,
  pages: PrintPage[],
  size: PageSize,
): Promise<string> {
  const sections = await Promise.all(pages.map((page) => buildPageMarkup(files, page, size)));
  const heightPercent = (100 * size.height) / size.width - PAGE_HEIGHT_TOLERANCE_PERCENT;
  // prettier-ignore
  return html`<!doctype html><html><head><meta charset="utf-8"><style>
@page { size: ${size.width}pt ${size.height}pt; margin: 0; }
body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
section { position: relative; overflow: hidden; padding-top: ${heightPercent.toFixed(3)}%; page-break-inside: avoid; }
section + section { page-break-before: always; }
section > svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
</style></head><body>${sections}</body></html>`.markup;
}
