import type { SheetReader } from './types';

export const openSheetReader = (): SheetReader => ({
  async read(photoUri) {
    const { default: recogniser } = await import('@react-native-ml-kit/text-recognition');
    const { blocks } = await recogniser.recognize(photoUri);
    const elements = blocks.flatMap(({ lines }) => lines).flatMap((line) => line.elements);
    return elements.flatMap(({ text, cornerPoints }) => (cornerPoints ? [{ text, corners: cornerPoints }] : []));
  },
  close() {},
});
