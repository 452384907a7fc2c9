export type PdfLib = typeof import('@cantoo/pdf-lib');

/** Evaluates pdf-lib on first use, which keeps it out of the app's start-up. */
export function loadPdfLib(): PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import
  return require('@cantoo/pdf-lib');
}
