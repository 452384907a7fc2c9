import type { FileStorage } from '@/core/ports/fileStorage';
import {
  toPixelRegion,
  type EncodedImage,
  type ImageFormat,
  type Images,
} from '@/core/ports/images';

import { defineCondition } from '../previewControls';
import { chooseFiles } from './documents';

async function decodeImage(files: FileStorage, uri: string): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([(await files.readBytes(uri)).slice()]));
}

async function encodeBitmap(
  files: FileStorage,
  bitmap: ImageBitmap,
  scale: number,
  format: ImageFormat,
): Promise<EncodedImage> {
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: format === 'png' ? 'image/png' : 'image/jpeg',
    quality: 0.85,
  });
  const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.${format}`;
  await files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return { uri, format, width, height };
}

export function createPreviewImages(files: FileStorage): Images {
  let isCameraDenied = false;
  defineCondition({
    name: 'camera',
    label: 'Camera',
    values: ['granted', 'denied'],
    apply: (value) => (isCameraDenied = value === 'denied'),
  });
  return {
    async pickImage(source) {
      if (source === 'camera' && isCameraDenied) return { status: 'permissionDenied' };
      const [file] = await chooseFiles(files, 'image/*', false);
      return file ? { status: 'picked', uri: file.uri } : { status: 'cancelled' };
    },
    async encodeImage(uri, maxDimension, format) {
      const bitmap = await decodeImage(files, uri);
      return encodeBitmap(
        files,
        bitmap,
        Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height)),
        format,
      );
    },
    async cropImage(uri, region, format) {
      const bitmap = await decodeImage(files, uri);
      const { x, y, width, height } = toPixelRegion(region, bitmap);
      return encodeBitmap(files, await createImageBitmap(bitmap, x, y, width, height), 1, format);
    },
  };
}
