import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readLocalFile } from './localFile';

export interface ImagePickerService {
  /** Resolves with a JPEG or PNG file, or null if the user cancels. Rejects if it cannot be decoded. */
  pickImage(): Promise<Blob | null>;
}

/** The width of the server's largest variant. More would only slow the upload. */
const MAX_WIDTH = 1536;
const JPEG_QUALITY = 0.9;
const PHOTO_MEDIA_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export const imagePicker: ImagePickerService = {
  async pickImage() {
    // The system picker grants access to the chosen image alone, so no permission is requested.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) return null;

    const context = ImageManipulator.manipulate(asset.uri);
    if (asset.width > MAX_WIDTH) context.resize({ width: MAX_WIDTH });
    const image = await context.renderAsync();
    // Any other format can have transparent pixels, which JPEG would turn black.
    const isPhoto = PHOTO_MEDIA_TYPES.includes(asset.mimeType ?? '');
    const { uri } = await image.saveAsync(
      isPhoto ? { format: SaveFormat.JPEG, compress: JPEG_QUALITY } : { format: SaveFormat.PNG },
    );
    return readLocalFile(uri);
  },
};
