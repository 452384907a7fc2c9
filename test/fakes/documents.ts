import type {
  DocumentPicker,
  PickedFile,
  Printing,
  PrintRequest,
  Sharing,
} from '@/core/ports/documents';
import type { FileStorage } from '@/core/ports/fileStorage';
import { loadPdfLib } from '@/core/print/pdfLib';

export interface FakePrinting extends Printing {
  readonly requests: PrintRequest[];
  readonly printedUris: string[];
}

/** Renders no content: one blank page per `<section>` of the HTML, and at least one. */
export function createFakePrinting(files: FileStorage): FakePrinting {
  const requests: PrintRequest[] = [];
  const printedUris: string[] = [];
  return {
    requests,
    printedUris,
    async renderPdf(request) {
      requests.push(request);
      const document = await loadPdfLib().PDFDocument.create();
      const pageCount = request.html.match(/<section\b/g)?.length ?? 1;
      for (let index = 0; index < pageCount; index++)
        document.addPage([request.width, request.height]);
      const uri = `${files.cacheDirectoryUri}Print/${crypto.randomUUID()}.pdf`;
      await files.writeBytes(uri, await document.save({ objectsPerTick: Infinity }));
      return uri;
    },
    printPdf: async (uri) => void printedUris.push(uri),
  };
}

export interface FakeSharing extends Sharing {
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[];
}

export function createFakeSharing(files: FileStorage): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    shareFile: async (uri, mimeType) =>
      void sharedFiles.push({ uri, mimeType, bytes: await files.readBytes(uri) }),
  };
}

/** Puts a copy of a user's file in the cache directory, as the system pickers do. */
export async function cachePickedFile(
  files: FileStorage,
  name: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const uri = `${files.cacheDirectoryUri}DocumentPicker/${crypto.randomUUID()}`;
  await files.writeBytes(uri, bytes);
  return { uri, name, size: bytes.length };
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Adds a file to the next selection. With none queued, the user cancels. */
  queueFile(name: string, bytes: Uint8Array): void;
}

export function createFakeDocumentPicker(files: FileStorage): FakeDocumentPicker {
  const queue: [name: string, bytes: Uint8Array][] = [];
  return {
    queueFile: (name, bytes) => void queue.push([name, bytes]),
    pickFiles: () => Promise.all(queue.splice(0).map((file) => cachePickedFile(files, ...file))),
  };
}
