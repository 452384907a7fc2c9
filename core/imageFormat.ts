import type { FileStorage } from './ports/fileStorage';
import type { ImageFormat } from './ports/images';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

const MIME_TYPES: Record<ImageFormat, string> = { jpg: 'image/jpeg', png: 'image/png' };

/** A PNG is stored as a PNG, because JPEG turns transparent pixels black. The rest becomes JPEG. */
export function getImageFormat(bytes: Uint8Array): ImageFormat {
  return PNG_SIGNATURE.every((byte, index) => bytes[index] === byte) ? 'png' : 'jpg';
}

export async function readImageFormat(files: FileStorage, uri: string): Promise<ImageFormat> {
  return getImageFormat(await files.readRange(uri, 0, PNG_SIGNATURE.length));
}

/** Inlines a stored image, for print HTML. */
export async function readImageDataUri(files: FileStorage, uri: string): Promise<string> {
  const mimeType = MIME_TYPES[await readImageFormat(files, uri)];
  return `data:${mimeType};base64,${await files.readBase64(uri)}`;
}
