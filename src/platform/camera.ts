export type CameraService = object;

export const camera: CameraService = {};
