import type { CameraView } from 'expo-camera';

export async function cameraIfAllowed(): Promise<typeof CameraView | undefined> {
  const { Camera, CameraView: View } = await import('expo-camera');
  return (await Camera.requestCameraPermissionsAsync()).granted ? View : undefined;
}
