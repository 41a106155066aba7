import { useState } from 'react';
import { callApi } from '@/api/client';
import { describeError, isRefusal } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { getPlatform } from '@/platform/services';
import { showErrorSnackbar } from '@/store/snackbar';
import { useApiMutation } from './useApiMutation';

type StoredImage = Schemas['StoredImage'];

export interface ImageUpload {
  /** Opens the picker and uploads what the user chooses. */
  pickImage(): void;
  isUploading: boolean;
  /** Why the last image was refused, to show beside the field. */
  error?: string;
}

const UNSUPPORTED_MESSAGE = 'This file can’t be used. Choose a JPEG, PNG or WebP image.';
const TOO_LARGE_MESSAGE = 'This image is too large. Choose one under 20 MB and 64 megapixels.';

function postImage(file: Blob): Promise<StoredImage> {
  const formData = new FormData();
  formData.append('file', file);
  // The generated type of a binary field is `string`, so the serializer supplies the real body.
  return callApi('post', '/images', { body: { file: '' }, bodySerializer: () => formData });
}

export function useImageUpload(onUploaded: (image: StoredImage) => void): ImageUpload {
  const [error, setError] = useState<string>();
  const { runAsync, isPending } = useApiMutation({
    mutationFn: postImage,
    changes: [],
    errorMessages: {
      unsupported_image: UNSUPPORTED_MESSAGE,
      image_too_large: TOO_LARGE_MESSAGE,
      payload_too_large: TOO_LARGE_MESSAGE,
    },
  });

  function uploadFile(file: Blob): void {
    runAsync(file).then(onUploaded, (uploadError: unknown) => {
      if (isRefusal(uploadError)) setError(describeError(uploadError));
      else showErrorSnackbar(uploadError, () => uploadFile(file));
    });
  }

  function pickImage(): void {
    setError(undefined);
    getPlatform()
      .imagePicker.pickImage()
      .then(
        (file) => file && uploadFile(file),
        () => setError(UNSUPPORTED_MESSAGE),
      );
  }

  return { pickImage, isUploading: isPending, error };
}
