import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { readWav } from '@contract/wav';
import { mix, noise, vowel, type Shape } from '@/domain/audio/__tests__/sounds';
import { playClip } from '@/services/player';
import { WordRecorder } from '..';

const mockPhone = { granted: true, streaming: false, hear: (_buffer: object) => {} };

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/services/player', () => ({ playClip: jest.fn(), stopClip: jest.fn() }));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => mockPhone,
  requestRecordingPermissionsAsync: jest.fn(async () => mockPhone),
  AudioModule: {
    AudioStream: class {
      addListener(_: string, listener: (buffer: object) => void) {
        mockPhone.hear = listener;
        return { remove() {} };
      }
      async start() {
        mockPhone.streaming = true;
      }
      stop() {
        mockPhone.streaming = false;
      }
      release() {}
    },
  },
}));

const Stack = createNativeStackNavigator();
const onClip = jest.fn(async (_word: unknown, _wav: Uint8Array) => {});
const appListeners = new Set<(state: string) => void>();
const words = [
  { key: 'a', text: 'bal', recorded: true },
  { key: 'b', text: 'boot', recorded: false },
];

const step = (action: () => unknown) => act(async () => void action());
const press = (name: string) => step(() => fireEvent.press(screen.getByRole('button', { name })));
const appGoes = (state: string) => step(() => appListeners.forEach((listener) => listener(state)));
const say = (...shapes: Shape[]) =>
  step(() => mockPhone.hear({ data: mix(44100, 1.5, [noise(0.001), ...shapes]).buffer, sampleRate: 44100 }));

async function redoFirstWord(granted = true) {
  mockPhone.granted = granted;
  const loadClip = async () => new Uint8Array();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Record">
          {() => <WordRecorder words={words} startAt="a" onClip={onClip} loadClip={loadClip} onDone={() => {}} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await step(() => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener as never);
    return { remove: () => void appListeners.delete(listener as never) };
  });
});

test('Acceptance 4: a denial links to Settings, and coming back opens the microphone without asking again', async () => {
  await redoFirstWord(false);
  expect(screen.getByText(/Microphone access is turned off/)).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await appGoes('background');
  await appGoes('active');
  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
  mockPhone.granted = true;
  await appGoes('active');
  await say();
  expect(screen.queryByText(/Microphone access is turned off/)).toBeNull();
});

test('an empty Redo keeps the old clip, and a spoken one is stored at 48 kHz', async () => {
  await redoFirstWord();
  await press('Start recording');
  await say();
  await press('Stop recording');
  await say();
  expect(screen.getByText(/didn't hear a word/)).toBeTruthy();
  expect(onClip).not.toHaveBeenCalled();
  await press('Start recording');
  await say(vowel(0.4, 0.8));
  await press('Stop recording');
  expect(readWav(onClip.mock.calls[0]![1]).sampleRate).toBe(48000);
  expect(screen.getByText('2 of 2')).toBeTruthy();
});

test('the microphone is closed for Replay, in the background and on leaving', async () => {
  await redoFirstWord();
  const seen = [mockPhone.streaming];
  jest.mocked(playClip).mockImplementation(async () => void seen.push(mockPhone.streaming));
  for (const next of [
    () => press('Replay bal'),
    () => appGoes('background'),
    () => appGoes('active'),
    () => step(screen.unmount),
  ]) {
    await next();
    seen.push(mockPhone.streaming);
  }
  expect(seen).toEqual([true, false, true, false, true, false]);
});

test('a stream that a call stops without a word ends the take with a message', async () => {
  await redoFirstWord();
  await press('Start recording');
  await say();
  await step(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText(/was interrupted/)).toBeTruthy();
  await press('Start recording');
  expect(mockPhone.streaming).toBe(true);
});
