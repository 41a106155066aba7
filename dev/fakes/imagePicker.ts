import type { ImagePickerService } from '@/platform/imagePicker';

interface FakeImagePicker extends ImagePickerService {
  /** What the user picks. Null stands for cancelling. */
  file: Blob | null;
}

/** One teal pixel. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWPgL8sDAAGLAPRp2A2cAAAAAElFTkSuQmCC';

export function createFakeImagePicker(): FakeImagePicker {
  const bytes = Uint8Array.from(atob(PNG_BASE64), (character) => character.charCodeAt(0));
  const picker: FakeImagePicker = {
    file: new Blob([bytes], { type: 'image/png' }),
    pickImage: async () => picker.file,
  };
  return picker;
}
