import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

export interface CameraService {
  /** Loads the camera's code and asks for permission. Undefined when the camera cannot be used. */
  open: (purpose: 'qr' | 'photo') => Promise<typeof CameraView | undefined>;
  /** Asks the running camera inside `frame` for enough detail to read print. */
  sharpen: (frame: View) => Promise<void>;
  /** Where there may be no camera: a photo from a file, or undefined if none was chosen. */
  choosePhoto?: () => Promise<string | undefined>;
  discardPhoto: (uri: string) => void;
}
