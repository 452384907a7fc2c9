import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Images } from '@/core/ports/images';

const JPEG_QUALITY = 0.85;

export const images: Images = {
  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const uri = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]?.uri;
    return uri ? { status: 'picked', uri } : { status: 'cancelled' };
  },
  async encodeJpeg(uri, maxDimension) {
    const context = ImageManipulator.manipulate(uri);
    try {
      let image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxDimension) {
        const size =
          image.width > image.height ? { width: maxDimension } : { height: maxDimension };
        image = await context.resize(size).renderAsync();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      context.release();
    }
  },
};
