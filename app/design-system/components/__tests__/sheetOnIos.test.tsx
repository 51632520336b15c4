import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Sheet } from '../Sheet';

jest.useFakeTimers();

test('a sheet that replaces another presents no view controller', () => {
  render(<Sheet key="send" title="Send" onClose={() => {}} />, { wrapper: View });
  screen.rerender(<Sheet key="add" title="Add child" onClose={() => {}} />);
  expect(screen.getByText('Add child')).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(FullWindowOverlay)).toHaveLength(1);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("a sheet puts the screen's keyboard away once, and VoiceOver's escape closes it", () => {
  const [dismiss, onClose] = [jest.spyOn(Keyboard, 'dismiss'), jest.fn()];
  render(<Sheet title="Scan" onClose={onClose} />);
  screen.rerender(<Sheet title="Scan sheet" onClose={onClose} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByText('Scan sheet'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(1);
});
