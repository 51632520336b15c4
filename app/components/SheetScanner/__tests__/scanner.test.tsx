import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScannerNotLoaded } from '@/services/sheetReader/types';
import { SheetScanner } from '..';

const mockRead = jest.fn();
jest.mock('@/services/sheetReader', () => ({ openSheetReader: () => ({ read: mockRead, close() {} }) }));
jest.mock('@/services/camera', () => ({ camera: { discardPhoto() {} } }));
jest.mock('@/components/CameraSheet', () => ({ CameraSheet: ({ footer }) => footer(async () => 'photo') }));

test.each([
  ['it did not load', new ScannerNotLoaded(), expect.stringMatching('could not be loaded')],
  ['the photo is unreadable', new Error('Bad image'), undefined],
])('the scanner is blamed only when it did not load: %s', async (_, failure, cause) => {
  mockRead.mockRejectedValue(failure);
  const onRead = jest.fn();
  await render(<SheetScanner onRead={onRead} onClose={() => {}} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Take photo' })));
  expect(onRead.mock.calls).toEqual([[undefined, cause]]);
});
