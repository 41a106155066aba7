import type { ImagePickerService } from '@/platform/imagePicker';

export function createFakeImagePicker(): ImagePickerService {
  return {};
}
