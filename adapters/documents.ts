import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import type { Archives, DocumentPicker, Printing, Sharing } from '@/core/ports/documents';

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name, size: new File(uri).size }));
  },
};

export const sharing: Sharing = { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) };

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing: Printing = {
  async renderPdf({ html, width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return (await printToFileAsync({ html, width, height, margins })).uri;
  },
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};

export const archives: Archives = {
  async createZip(sourceDirectoryUri, zipUri) {
    new File(zipUri).parentDirectory.create({ intermediates: true, idempotent: true });
    await zip(sourceDirectoryUri.replace(/\/$/, ''), zipUri, BEST_SPEED);
  },
  listEntries: (zipUri) => listContents(zipUri),
  async extractZip(zipUri, outputDirectoryUri) {
    await unzip(zipUri, outputDirectoryUri);
  },
};
