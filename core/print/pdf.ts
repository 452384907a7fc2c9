import { createExportUri } from '../files';
import type { Printing, PrintRequest } from '../ports/documents';
import type { Services } from '../services';
import { html, type Html } from './html';

export const PDF_MIME_TYPE = 'application/pdf';

/** Page sizes in points. */
export const A4_PORTRAIT = { width: 595, height: 842 };
export const A4_LANDSCAPE = { width: 842, height: 595 };

const DOCUMENT_MARGIN_PT = 40;
const RENDER_TIMEOUT_MS = 120_000;

/** Renders a PDF, rejecting after a timeout: a crashed print web view never reports back. */
export function renderPdf(printing: Printing, request: PrintRequest): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`renderPdf exceeded RENDER_TIMEOUT_MS ${RENDER_TIMEOUT_MS}`)),
      RENDER_TIMEOUT_MS,
    );
    printing
      .renderPdf(request)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** A text document such as an exam, a report or a week's plan. */
export interface PrintDocument {
  title: string;
  pageSize: { width: number; height: number };
  /** A `<style>` element, added after the base styles. */
  styles: Html;
  body: Html;
}

export function buildDocumentHtml({ title, pageSize, styles, body }: PrintDocument): string {
  // prettier-ignore
  return html`<!doctype html>
<html><head><meta charset="utf-8"><title>${title}</title>
<style>
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: ${DOCUMENT_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #111827; overflow-wrap: break-word;
  font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1 { margin: 0; font-size: 19pt; line-height: 1.2; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
</style>${styles}</head><body>${body}</body></html>`.markup;
}

/** Renders the document and resolves to the URI of a PDF named after its title. */
export async function createDocumentPdf(
  services: Pick<Services, 'files' | 'printing' | 'random'>,
  document: PrintDocument,
): Promise<string> {
  const renderedUri = await renderPdf(services.printing, {
    html: buildDocumentHtml(document),
    ...document.pageSize,
    margin: DOCUMENT_MARGIN_PT,
  });
  const exportUri = createExportUri(services, document.title, 'pdf');
  await services.files.move(renderedUri, exportUri);
  return exportUri;
}
