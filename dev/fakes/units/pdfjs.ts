import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { FileStorage } from '@/core/ports/fileStorage';

type Pdfjs = typeof import('pdfjs-dist');

const PDFJS_URL = '/vendor/pdfjs-dist/';

let pdfjsPromise: Promise<Pdfjs> | undefined;
const documents = new Map<string, Promise<PDFDocumentProxy>>();

/** Loads pdf.js as a module script, which sets `globalThis.pdfjsLib`. */
async function loadPdfjs(): Promise<Pdfjs> {
  await new Promise((onload, onerror) => {
    const src = `${PDFJS_URL}legacy/build/pdf.min.mjs`;
    const properties = { type: 'module', src, onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), properties));
  });
  const pdfjs: Pdfjs = Reflect.get(globalThis, 'pdfjsLib');
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}legacy/build/pdf.worker.min.mjs`;
  return pdfjs;
}

async function loadDocument(files: FileStorage, uri: string): Promise<PDFDocumentProxy> {
  const pdfjs = await (pdfjsPromise ??= loadPdfjs());
  return pdfjs.getDocument({
    data: await files.readBytes(uri),
    // Glyphs are drawn as paths, so pages also render in the projector's document.
    disableFontFace: true,
    standardFontDataUrl: `${PDFJS_URL}standard_fonts/`,
    cMapUrl: `${PDFJS_URL}cmaps/`,
    wasmUrl: `${PDFJS_URL}wasm/`,
  }).promise;
}

export function openPdfDocument(files: FileStorage, uri: string): Promise<PDFDocumentProxy> {
  const documentPromise = documents.get(uri) ?? loadDocument(files, uri);
  documents.set(uri, documentPromise);
  return documentPromise;
}
