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

import {
  toPixelRegion,
  type EncodedImage,
  type ImageFormat,
  type Images,
} from '@/core/ports/images';

const JPEG_QUALITY = 0.85;

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** `addEdits` receives the decoded, upright image, for its size. */
async function editImage(
  uri: string,
  format: ImageFormat,
  addEdits: (context: ImageManipulatorContext, original: ImageRef) => void,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    addEdits(context, await context.renderAsync());
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    return { ...saved, format };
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
  encodeImage: (uri, maxDimension, format) =>
    editImage(uri, format, (context, { width, height }) => {
      if (Math.max(width, height) <= maxDimension) return;
      context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
    }),
  cropImage: (uri, region, format) =>
    editImage(uri, format, (context, original) => {
      const { x, y, width, height } = toPixelRegion(region, original);
      context.crop({ originX: x, originY: y, width, height });
    }),
};
