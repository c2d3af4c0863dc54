import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_SIZE_PX } from '@/domain/account/driverPhoto';

const JPEG_QUALITY = 0.7;

export interface PhotoPickerService {
  /** Resolves to a square Base64 JPEG of PHOTO_SIZE_PX, or to null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export const devicePhotoPicker: PhotoPickerService = {
  async pickPhoto() {
    // The system picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (!assets?.[0]) return null;
    const { uri, width, height } = assets[0];
    // Some pickers return an image that is not quite square.
    const side = Math.min(width, height);
    const image = await ImageManipulator.manipulate(uri)
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      base64: true,
      compress: JPEG_QUALITY,
      format: SaveFormat.JPEG,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return base64;
  },
};
