export type ImagePickerService = object;

export const imagePicker: ImagePickerService = {};
