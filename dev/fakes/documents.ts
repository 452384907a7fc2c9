import type { DocumentPicker, PickedFile, Printing, Sharing } from '@/core/ports/documents';
import type { FileStorage } from '@/core/ports/fileStorage';
import { cachePickedFile } from '@/test/fakes/documents';

/** Opens the browser's file chooser and copies the selection into the cache directory. */
export async function chooseFiles(
  files: FileStorage,
  accept: string,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) =>
      cachePickedFile(files, file.name, new Uint8Array(await file.arrayBuffer())),
    ),
  );
}

export function createPreviewDocumentPicker(files: FileStorage): DocumentPicker {
  return {
    pickFiles: ({ mimeTypes, allowsMultiple }) =>
      chooseFiles(files, mimeTypes.join(','), allowsMultiple),
  };
}

async function downloadFile(files: FileStorage, uri: string): Promise<void> {
  const blob = new Blob([(await files.readBytes(uri)).slice()]);
  const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download }).click();
}

/** The share sheet is a download. */
export function createPreviewSharing(files: FileStorage): Sharing {
  return { shareFile: (uri) => downloadFile(files, uri) };
}

/** The preview server prints the HTML with headless Chromium. The print dialog is a download. */
export function createPreviewPrinting(files: FileStorage): Printing {
  return {
    async renderPdf(request) {
      const response = await fetch('/preview/print', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(request),
      });
      if (!response.ok)
        throw new Error(`/preview/print returned ${response.status}: ${await response.text()}`);
      const uri = `${files.cacheDirectoryUri}Print/${crypto.randomUUID()}.pdf`;
      await files.writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
      return uri;
    },
    printPdf: (uri) => downloadFile(files, uri),
  };
}
