import type { FileStorage } from '@/core/ports/fileStorage';
import type { Images } from '@/core/ports/images';

import { defineCondition } from '../previewControls';
import { chooseFiles } from './documents';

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
    async encodeJpeg(sourceUri, maxDimension) {
      const bitmap = await createImageBitmap(
        new Blob([(await files.readBytes(sourceUri)).slice()]),
      );
      const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.jpg`;
      await files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
      return { uri, width, height };
    },
  };
}
