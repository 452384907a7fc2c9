import { fromByteArray } from 'base64-js';

import type { FileStorage } from '@/core/ports/fileStorage';

import { getExtension } from './fileFormats';
import type { SlideCommand } from './slideMessages';

/** The web view holds the whole file in memory. */
const MAX_RENDERED_BYTES = 100e6;
const CHUNK_BYTES = 750_000;

/** False for a presentation that only the system viewer can show. */
export function canRenderSlides(files: FileStorage, uri: string): boolean {
  const isOpenXml = ['pptx', 'ppsx'].includes(getExtension(uri));
  return isOpenXml && (files.getSize(uri) ?? 0) <= MAX_RENDERED_BYTES;
}

/** Sends the file in chunks, so that the slide viewer needs no access to the file system. */
export async function sendPresentation(
  files: FileStorage,
  uri: string,
  postMessage: (message: string) => void,
): Promise<void> {
  const sendCommand = (command: SlideCommand): void => postMessage(JSON.stringify(command));
  const byteCount = files.getSize(uri) ?? 0;
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const chunk = await files.readRange(uri, offset, CHUNK_BYTES);
    sendCommand({ type: 'append', base64: fromByteArray(chunk) });
  }
  sendCommand({ type: 'open' });
}
