import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readWav, writeWav } from '@contract/wav';
import { NextStep } from '@/components/NextStep';
import { Confirmation, ScreenFrame } from '@/design-system';
import { clipPathOf } from '@/domain/records/clipPaths';
import { playClip, stopClip } from '@/services/player';
import { newId } from '@/services/random';
import { children, nameChild } from '@/stores/children';
import { saveClip } from '@/stores/clips';
import { logInterruptedSession, useIsListening } from '@/stores/listening';
import { lists, saveTypedList } from '@/stores/lists';
import { sessions } from '@/stores/sessions';
import { ListeningScreen } from '..';
import { cache, phone } from './phone';

jest.mock('expo-audio', () => jest.requireActual('./phone').audio);
jest.mock('expo-file-system', () => jest.requireActual('./phone').fileSystem);
jest.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: jest.requireActual('./phone').phone.volume }),
}));
jest.mock('react-native-device-info', () => ({
  isHeadphonesConnectedSync: () => jest.requireActual('./phone').phone.headphones,
}));
jest.mock('@/services/clipFiles', () => {
  const files = new Map();
  return { clipFiles: { read: async (path) => files.get(path), write: async (path, wav) => files.set(path, wav) } };
});
NativeModules.RNDeviceInfo = { addListener() {}, removeListeners() {} };

const CLIP = writeWav(new Int16Array(24_000).fill(32767), 48000);
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
let childId;

// Timers stay frozen throughout, as on a locked Android phone. Only the clock moves.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 59, 50), doNotFake: ['nextTick', 'setImmediate'] });
  Object.assign(phone, { volume: 0.5, headphones: true, diskFull: false, players: [] });
  const id = newId();
  childId = newId();
  await nameChild(childId, 'Mia');
  await saveTypedList({ id, childId, title: 'Week', texts: ['bal', 'boot', 'bed', 'bus'] });
  for (const word of lists.get(id).words) await saveClip(clipPathOf(word), CLIP);
  const Home = () => (
    <ScreenFrame title="Home" footer={<NextStep child={children.get(childId)} list={lists.get(id)} />} />
  );
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Listening" component={ListeningScreen} />
      </Stack.Navigator>
      <Confirmation />
    </NavigationContainer>,
  );
});
afterAll(() => fs.rmSync(cache, { recursive: true }));

const happen = (work) =>
  act(async () => {
    work();
    await new Promise(setImmediate);
  });
async function press(name) {
  await happen(() => fireEvent.press(screen.getByRole('button', { name })));
  await happen(() => player()?.report());
}
const touchStop = (outcome) =>
  happen(() => fireGestureHandler(getByGestureTestId('hold'), [{ state: State.BEGAN }, { state: outcome }]));
const wait = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);
const player = () => phone.players.at(-1);
const logged = () => sessions.all().filter((session) => session.childId === childId);
const tracks = () => fs.readdirSync(`${cache}/tracks`);
const route = () => navigation.getCurrentRoute().name;
const comeBack = () => happen(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

async function play(seconds) {
  for (let second = 0; second < seconds; second++) {
    wait(1);
    player().currentTime += 1;
    await happen(() => player().report());
  }
}
/** The system pauses or resumes the player: a call, or the lock screen's controls. */
const system = (playing) => happen(() => Object.assign(player(), { playing }).report());

test('Acceptance 5: on a locked phone with timers frozen, the session plays on, stops by itself and is logged as completed', async () => {
  await press('Start listening');
  expect(player()).toMatchObject({
    playing: true,
    onLockScreen: true,
    mode: {
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
    },
  });
  const { samples } = readWav(player().file);
  expect(samples).toHaveLength(4 * 3 * 2.5 * 48000);
  expect(samples.every((sample, at) => sample === (at % 120_000 < 24_000 ? 22911 : 0))).toBe(true);
  await play(29);
  expect(useIsListening.getState()).toBe(true);
  wait(1);
  await happen(() => player().report({ currentTime: 30, playing: false, didJustFinish: true }));
  expect(logged()).toMatchObject([
    { status: 'completed', durationSec: 30, localDate: '2027-01-10', localTime: '23:59' },
  ]);
  expect(phone.players).toMatchObject([{ released: true, removed: true, onLockScreen: false }]);
  expect([useIsListening.getState(), tracks(), route()]).toEqual([false, [], 'Listening']);
  expect(screen.getByText('Saved in the log.')).toBeTruthy();
  await touchStop(State.END);
  expect(route()).toBe('Home');
});

test('Acceptance 12: with headphones and the volume at 100 %, Start shows the volume warning', async () => {
  phone.volume = 1;
  await press('Start listening');
  expect(screen.getByText('The volume is too loud')).toBeTruthy();
  await press('Not yet');
  expect([phone.players, route()]).toEqual([[], 'Home']);
  await press('Start listening');
  await press('Start anyway');
  expect([player().playing, route()]).toEqual([true, 'Listening']);
});

test('without headphones Start warns, and the session can still play', async () => {
  phone.headphones = false;
  await press('Start listening');
  expect(screen.getByText('No headphones found')).toBeTruthy();
  await press('Start anyway');
  await play(3);
  expect(player()).toMatchObject({ playing: true, muted: false });
});

test("Back does not stop a session, and a screen reader's double tap does", async () => {
  await press('Start listening');
  await play(9);
  await happen(() => navigation.goBack());
  expect([player().playing, route()]).toEqual([true, 'Listening']);
  await happen(() => fireEvent(screen.getByRole('button', { name: 'Stop listening' }), 'accessibilityTap'));
  expect([player().released, route()]).toEqual([true, 'Home']);
  expect(screen.getByText('Saved in the log: 9 s, partial.')).toBeTruthy();
});

test.each([
  [
    'wired headphones, which send an event,',
    () => DeviceEventEmitter.emit('RNDeviceInfo_headphoneConnectionDidChange', false),
  ],
  ['Bluetooth headphones, which send none on Android,', () => player().report()],
])('losing %s pauses until the parent resumes', async (_, notice) => {
  await press('Start listening');
  await play(2);
  phone.headphones = false;
  await happen(notice);
  expect(player()).toMatchObject({ playing: false, muted: true });
  await press('Resume without headphones');
  await play(2);
  expect(player()).toMatchObject({ playing: true, muted: false });
});

test('after a call the sound comes back, unless the headphones went meanwhile', async () => {
  await press('Start listening');
  await play(2);
  await system(false);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeTruthy();
  await system(true);
  expect(player()).toMatchObject({ playing: true, muted: false });
  await system(false);
  expect(player().muted).toBe(true);
  phone.headphones = false;
  await system(true);
  expect(player()).toMatchObject({ playing: false, muted: true });
});

test.each([
  ['its timer fires', () => happen(() => jest.advanceTimersByTime(600_000))],
  ['the parent comes back', () => (wait(600), comeBack())],
  ["the lock screen's Play is pressed", () => (wait(600), system(true))],
])('ten minutes paused ends the session when %s', async (_, later) => {
  await press('Start listening');
  await play(20);
  await system(false);
  await later();
  expect(player()).toMatchObject({ released: true, muted: true });
  expect(logged()).toMatchObject([{ status: 'completed', durationSec: 20 }]);
});

test('a session under way is not taken for one that was cut off', async () => {
  await press('Start listening');
  await play(8);
  await logInterruptedSession();
  expect([logged(), tracks().length]).toEqual([[], 1]);
});

test('a log entry that the device refuses is shown, and added once there is room', async () => {
  await press('Start listening');
  await play(19);
  const store = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
  await touchStop(State.END);
  expect(screen.getByText(/The session is not in the log yet/)).toBeTruthy();
  AsyncStorage.multiSet.mockImplementation(store);
  await comeBack();
  await logInterruptedSession();
  expect(logged()).toMatchObject([{ status: 'completed', durationSec: 19 }]);
});

test('a full disk is named at Start and leaves no track, not even one from a killed app', async () => {
  fs.mkdirSync(`${cache}/tracks`, { recursive: true });
  fs.writeFileSync(`${cache}/tracks/stale.wav`, '');
  phone.diskFull = true;
  await press('Start listening');
  expect(screen.getByText(/The device may be full/)).toBeTruthy();
  expect([phone.players, tracks(), useIsListening.getState()]).toEqual([[], [], false]);
});

test('a clip plays under the cap, and resolves when it ends, is replaced or is stopped', async () => {
  const ended = [];
  const replay = (name) => happen(() => playClip(CLIP).then(() => ended.push(name)));
  await replay('replaced');
  expect(readWav(player().file).samples).toEqual(new Int16Array(24_000).fill(22911));
  await replay('finished');
  await happen(() => player().report({ playing: false }));
  expect(ended).toEqual(['replaced']);
  await happen(() => player().report({ didJustFinish: true }));
  await replay('stopped');
  await happen(stopClip);
  expect(ended).toEqual(['replaced', 'finished', 'stopped']);
  expect([phone.players.map(({ released }) => released), tracks()]).toEqual([[true, true, true], []]);
});
