import { File } from 'expo-file-system';
import { cameraIfAllowed } from './permission';
import type { CameraService } from './types';

export const camera: CameraService = {
  open: cameraIfAllowed,
  // A phone's photo already has the sensor's full size.
  sharpen: async () => {},
  discardPhoto(uri) {
    const photo = new File(uri);
    if (photo.exists) photo.delete();
  },
};
