import { yieldToEventLoop } from '@/core/async';
import type { FileStorage } from '@/core/ports/fileStorage';

import { readWorkbook } from './readWorkbook';
import { FileRefusalError, MAX_FILE_BYTE_COUNT } from './refusal';
import type { Sheet } from './workbook';

export interface SpreadsheetFile {
  name: string;
  sheets: [Sheet, ...Sheet[]];
}

/** Reads the file at `uri`. A copy in the cache is then removed, since it may hold personal data. */
export async function loadSpreadsheetFile(
  files: FileStorage,
  uri: string,
  name: string,
): Promise<SpreadsheetFile> {
  try {
    const byteCount = files.getSize(uri);
    if (byteCount === null) throw new FileRefusalError('damaged');
    if (byteCount > MAX_FILE_BYTE_COUNT) throw new FileRefusalError('fileTooLarge');
    const bytes = await files.readBytes(uri);
    await yieldToEventLoop();
    return { name, sheets: readWorkbook(bytes) };
  } finally {
    if (uri.startsWith(files.cacheDirectoryUri) && !uri.includes('..')) await files.remove(uri);
  }
}
