import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { toPixelRegion, type EncodedImage, type Images } from '@/core/ports/images';

const JPEG_QUALITY = 0.85;

/** `addEdits` receives the decoded, upright image, for its size. */
async function editImage(
  uri: string,
  addEdits: (context: ImageManipulatorContext, original: ImageRef) => void,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    addEdits(context, await context.renderAsync());
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    context.release();
  }
}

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
  encodeJpeg: (uri, maxDimension) =>
    editImage(uri, (context, { width, height }) => {
      if (Math.max(width, height) <= maxDimension) return;
      context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
    }),
  cropJpeg: (uri, region) =>
    editImage(uri, (context, original) => {
      const { x, y, width, height } = toPixelRegion(region, original);
      context.crop({ originX: x, originY: y, width, height });
    }),
};
