import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import { classifyWriteError } from '@/core/errors';
import type { Archives, DocumentPicker, Printing, Sharing } from '@/core/ports/documents';

/** Resolves to null when `request` rejects with `code`. */
async function ignoreErrorCode<Result>(
  code: string,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if ((error as { code?: string }).code === code) return null;
    throw error;
  }
}

/** The errors of the print and archive libraries do not say that the storage is full. */
function throwWriteError(error: unknown): never {
  throw classifyWriteError(error, Paths.availableDiskSpace);
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, allowsMultiple }) {
    // A double tap makes a second request while the picker opens.
    const result = await ignoreErrorCode(
      'ERR_PICKING_IN_PROGRESS',
      getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, copyToCacheDirectory: true }),
    );
    return (result?.assets ?? []).map(({ uri, name }) => ({ uri, name, size: new File(uri).size }));
  },
};

export const sharing: Sharing = {
  async shareFile(uri, mimeType) {
    // iOS appends the extension of `mimeType` to the name, which would give `.pautaunit.zip`.
    const options = Platform.OS === 'android' ? { mimeType } : {};
    await ignoreErrorCode('ERR_SHARING_IN_PROGRESS', shareAsync(uri, options));
  },
};

export const printing: Printing = {
  async renderPdf({ html, width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return (await printToFileAsync({ html, width, height, margins }).catch(throwWriteError)).uri;
  },
  async printPdf(uri) {
    // iOS rejects when the user closes the print dialog.
    await ignoreErrorCode('ERR_PRINT_INCOMPLETE', printAsync({ uri }));
  },
};

export const archives: Archives = {
  async createZip(sourceDirectoryUri, zipUri) {
    new File(zipUri).parentDirectory.create({ intermediates: true, idempotent: true });
    await zip(sourceDirectoryUri.replace(/\/$/, ''), zipUri, BEST_SPEED).catch(throwWriteError);
  },
  listEntries: (zipUri) => listContents(zipUri),
  async extractZip(zipUri, outputDirectoryUri) {
    await unzip(zipUri, outputDirectoryUri).catch(throwWriteError);
  },
};
