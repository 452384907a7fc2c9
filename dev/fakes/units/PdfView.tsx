import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { PdfViewProps } from '@/core/ports/units';
import { useServices } from '@/core/services';

import { openPdfDocument } from './pdfjs';

/**
 * Renders one page with pdf.js. Like the native view, it draws a bitmap of its layout size, which a
 * transform only magnifies, and it reports no page position.
 */
export function PdfView(props: PdfViewProps): ReactElement {
  const { uri, pageIndex, width, height } = props;
  const { files } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent((pageCount: number) => props.reader?.onLoad(pageCount));
  const reportError = useEffectEvent(({ name }: Error) =>
    props.onError(name === 'PasswordException' ? 'passwordRequired' : 'damagedPdf'),
  );

  useEffect(() => {
    let isCurrent = true;
    async function renderPage(): Promise<void> {
      const pdf = await openPdfDocument(files, uri);
      reportLoad(pdf.numPages);
      const page = await pdf.getPage(Math.min(pageIndex + 1, pdf.numPages));
      if (!isCurrent) return;
      const pageSize = page.getViewport({ scale: 1 });
      const scale = Math.min(width / pageSize.width, height / pageSize.height) * devicePixelRatio;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = Math.ceil(viewport.width);
      canvas.height = Math.ceil(viewport.height);
      canvas.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain';
      canvas.dataset.testid = `pdf-page-${pageIndex + 1}`;
      await page.render({ canvas, viewport }).promise;
      if (isCurrent) containerRef.current?.replaceChildren(canvas);
    }
    renderPage().catch((error) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [files, uri, pageIndex, width, height]);

  return <div ref={containerRef} style={{ width, height, pointerEvents: 'none' }} />;
}
