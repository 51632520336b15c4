import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, Button, corner, Sheet, Spinner, Text, useColors } from '@/design-system';
import { camera } from '@/services/camera';
import { openSystemSettings } from '@/services/systemSettings';

interface Props {
  title: string;
  hint: string;
  /** What to do without a camera, as the end of a sentence: "type the code". */
  otherwise: string;
  /** Given, the camera looks for QR codes. */
  onQrCode?: (payload: string) => void;
  /** `takePhoto` gives a photo's address. It is undefined until the camera runs. */
  footer?: (takePhoto: (() => Promise<string>) | undefined) => ReactNode;
  /** Takes the picture's place, and turns the camera off. */
  instead?: ReactNode;
  onClose: () => void;
}

type Stage =
  { name: 'asking' | 'refused' | 'failed' } | { name: 'starting' | 'running'; Viewfinder: typeof CameraView };

const QR_ONLY = { barcodeTypes: ['qr' as const] };
const LONGEST_START_MS = 3000;

/** A sheet with the camera's picture in it. */
export function CameraSheet({ title, hint, otherwise, onQrCode, footer, instead, onClose }: Props): ReactElement {
  const [stage, setStage] = useState<Stage>({ name: 'asking' });
  const [closing, setClosing] = useState(false);
  const [lens, setLens] = useState<CameraView | null>(null);
  const frame = useRef<View>(null);
  const purpose = onQrCode ? 'qr' : 'photo';
  const size = { height: Math.min(useWindowDimensions().height * 0.52, 520), backgroundColor: useColors().ground.card };

  useEffect(() => {
    camera.open(purpose).then(
      (Viewfinder) => setStage(Viewfinder ? { name: 'starting', Viewfinder } : { name: 'refused' }),
      () => setStage({ name: 'failed' }),
    );
  }, [purpose]);

  // In a browser, expo-camera leaves the camera on if it is removed while it starts.
  useEffect(() => {
    if (!closing) return;
    const timer = setTimeout(onClose, stage.name === 'starting' ? LONGEST_START_MS : 0);
    return () => clearTimeout(timer);
  }, [closing, stage.name, onClose]);

  async function started(): Promise<void> {
    if (frame.current) await camera.sharpen(frame.current);
    setStage((now) => (now.name === 'starting' ? { ...now, name: 'running' } : now));
  }

  const takePhoto =
    lens && stage.name === 'running'
      ? async () => (await lens.takePictureAsync({ imageType: 'jpg', quality: 0.9, shutterSound: false })).uri
      : undefined;

  return (
    <Sheet
      title={title}
      onClose={() => (stage.name === 'starting' ? setClosing(true) : onClose())}
      footer={footer?.(takePhoto)}
    >
      {instead}
      {!instead && stage.name === 'refused' && (
        <Banner
          kind="warning"
          message={`The camera is not allowed, or there is none. Allow it in your settings, or ${otherwise}.`}
        >
          {openSystemSettings && <Button compact look="secondary" label="Open settings" onPress={openSystemSettings} />}
        </Banner>
      )}
      {!instead && stage.name === 'failed' && (
        <Banner kind="warning" message={`The camera could not start. Try again, or ${otherwise}.`} />
      )}
      {!instead && stage.name !== 'refused' && stage.name !== 'failed' && (
        <>
          <View ref={frame} style={[styles.frame, size]}>
            {'Viewfinder' in stage ? (
              <stage.Viewfinder
                ref={setLens}
                facing="back"
                style={styles.picture}
                onCameraReady={() => void started()}
                onMountError={() => setStage({ name: 'failed' })}
                barcodeScannerSettings={onQrCode && QR_ONLY}
                onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
              />
            ) : (
              <Spinner label="Starting the camera" />
            )}
          </View>
          <Text tone="quiet" centred>
            {hint}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: corner.card, overflow: 'hidden' },
  picture: { flex: 1 },
});
