import { cameraIfAllowed } from './permission';
import type { CameraService } from './types';

/** expo-camera reads QR codes with this library, which would otherwise fetch its WebAssembly from a CDN. */
async function loadQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  const overrides = { locateFile };
  await prepareZXingModule({ overrides, fireImmediately: true });
}

const locateFile = (name: string): string => `/scanners/${name}`;

export const camera: CameraService = {
  async open(purpose) {
    const [view] = await Promise.all([cameraIfAllowed(), purpose === 'qr' && loadQrReader()]);
    return view;
  },

  // expo-camera has no setting for this, and a browser's default of 640 by 480 is too coarse for a page.
  async sharpen(frame) {
    const video = (frame as unknown as HTMLElement).querySelector('video');
    if (!video) return;
    const playing = (): Promise<unknown> | false =>
      video.readyState < video.HAVE_ENOUGH_DATA &&
      new Promise((ready) => video.addEventListener('canplaythrough', ready, { once: true }));
    await playing();
    const [track] = (video.srcObject as MediaStream).getVideoTracks();
    await track?.applyConstraints({ width: { ideal: 2560 }, height: { ideal: 1920 } }).catch(() => {});
    await playing();
  },

  choosePhoto: () =>
    new Promise((chosen) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.onchange = input.oncancel = () => chosen(input.files?.[0] && URL.createObjectURL(input.files[0]));
      input.click();
    }),

  discardPhoto: (uri) => URL.revokeObjectURL(uri),
};
