import { useEffect, useRef, useState, type ReactElement } from 'react';
import { CameraSheet } from '@/components/CameraSheet';
import { Button, Spinner, Text } from '@/design-system';
import { readWordList } from '@/domain/wordLists';
import { textOfSheet } from '@/domain/wordLists/sheet/layout';
import { camera } from '@/services/camera';
import { openSheetReader } from '@/services/sheetReader';
import { ScannerNotLoaded, type SheetReader } from '@/services/sheetReader/types';

interface Props {
  /** Called once, with the sheet's text, or undefined when no words were found, and then the cause if it is known. */
  onRead: (text: string | undefined, cause?: string) => void;
  onClose: () => void;
}

export function SheetScanner({ onRead, onClose }: Props): ReactElement {
  const [reading, setReading] = useState(false);
  // The reader loads while the person aims the camera.
  const reader = useRef<SheetReader>(undefined);
  useEffect(() => {
    const opened = (reader.current = openSheetReader());
    return () => {
      reader.current = undefined;
      opened.close();
    };
  }, []);

  async function scan(photo: string | undefined): Promise<void> {
    if (!photo) return;
    setReading(true);
    try {
      const text = textOfSheet((await reader.current?.read(photo)) ?? []);
      if (reader.current) onRead(readWordList(text).words.length > 0 ? text : undefined);
    } catch (failure) {
      if (reader.current) onRead(undefined, failure instanceof ScannerNotLoaded ? failure.message : undefined);
    } finally {
      camera.discardPhoto(photo);
    }
  }

  const { choosePhoto } = camera;
  return (
    <CameraSheet
      title="Scan sheet"
      hint="Fill the picture with the words. The photo stays on this device and is deleted once read."
      otherwise={choosePhoto ? 'choose a photo' : 'type the words'}
      onClose={onClose}
      instead={
        reading && (
          <>
            <Spinner label="Reading the sheet" />
            <Text tone="quiet" centred>
              Reading the sheet…
            </Text>
          </>
        )
      }
      footer={(takePhoto) =>
        !reading && (
          <>
            <Button icon="camera" label="Take photo" disabled={!takePhoto} onPress={() => takePhoto?.().then(scan)} />
            {choosePhoto && (
              <Button look="plain" label="Choose a photo" onPress={() => void choosePhoto().then(scan)} />
            )}
          </>
        )
      }
    />
  );
}
