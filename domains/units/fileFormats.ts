import { PDF_MIME_TYPE } from '@/core/print/pdf';
import { MAX_TITLE_LENGTH } from '@/core/validation';

export const fileKinds = ['pdf', 'slides', 'image', 'video'] as const;

export type FileKind = (typeof fileKinds)[number];

/** MIME types by extension. */
const formats: Record<FileKind, Record<string, string>> = {
  pdf: { pdf: PDF_MIME_TYPE },
  slides: {
    pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    ppsx: 'application/vnd.openxmlformats-officedocument.presentationml.slideshow',
    ppt: 'application/vnd.ms-powerpoint',
    pps: 'application/vnd.ms-powerpoint',
    odp: 'application/vnd.oasis.opendocument.presentation',
    key: 'application/x-iwork-keynote-sffkey',
  },
  image: {
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    heic: 'image/heic',
    heif: 'image/heif',
    webp: 'image/webp',
    gif: 'image/gif',
    bmp: 'image/bmp',
  },
  video: {
    mp4: 'video/mp4',
    m4v: 'video/x-m4v',
    mov: 'video/quicktime',
    webm: 'video/webm',
    mkv: 'video/x-matroska',
  },
};

const EXTENSION_PATTERN = /\.([a-z0-9]+)$/i;

/** Returns the lower-case extension of a name or path, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function findFileKind(fileName: string): FileKind | undefined {
  return fileKinds.find((kind) => Object.keys(formats[kind]).includes(getExtension(fileName)));
}

export function getMimeType(fileName: string): string {
  const kind = findFileKind(fileName);
  return (kind && formats[kind][getExtension(fileName)]) ?? 'application/octet-stream';
}

/** The presentation picker also offers PDFs, which is how many presentations are exported. */
export function listPickerMimeTypes(kind: FileKind): string[] {
  const mimeTypes = [...new Set(Object.values(formats[kind]))];
  return kind === 'slides' ? [...mimeTypes, PDF_MIME_TYPE] : mimeTypes;
}

export function convertFileNameToTitle(fileName: string): string {
  const baseName = fileName.replace(EXTENSION_PATTERN, '').replace(/_+/g, ' ').trim();
  return (baseName || fileName).normalize('NFC').slice(0, MAX_TITLE_LENGTH);
}
