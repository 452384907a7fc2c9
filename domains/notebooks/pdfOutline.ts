import type { PDFDocument } from '@cantoo/pdf-lib';

import type { PdfLib } from '@/core/print/pdfLib';

export interface OutlineEntry {
  title: string;
  /** Index among the pages of the PDF. */
  pageIndex: number;
}

/** Adds a flat document outline (ISO 32000-1, 12.3.3), which pdf-lib has no function for. */
export function addOutline(
  { PDFHexString, PDFName }: PdfLib,
  pdf: PDFDocument,
  entries: OutlineEntry[],
): void {
  if (entries.length === 0) return;
  const { context } = pdf;
  const rootRef = context.nextRef();
  const items = entries.map((entry) => ({ ...entry, ref: context.nextRef() }));
  items.forEach(({ title, pageIndex, ref }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: rootRef,
      Prev: items[index - 1]?.ref,
      Next: items[index + 1]?.ref,
      Dest: [pdf.getPage(pageIndex).ref, 'Fit'],
    });
    context.assign(ref, item);
  });
  context.assign(
    rootRef,
    context.obj({
      Type: 'Outlines',
      First: items[0]?.ref,
      Last: items.at(-1)?.ref,
      Count: items.length,
    }),
  );
  pdf.catalog.set(PDFName.of('Outlines'), rootRef);
}
