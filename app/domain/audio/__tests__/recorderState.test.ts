import { recorderAfter, type RecorderEvent } from '../recorderState';

const story = (...events: RecorderEvent[]) => events.reduce(recorderAfter, { key: 'b', phase: 'idle' });
const speak = (handsFree = false): RecorderEvent[] => [{ type: 'start', handsFree }, { type: 'sound' }];
const save = (recorded: string): RecorderEvent[] => [
  { type: 'save' },
  { type: 'saved', words: [...'abc'].map((key) => ({ key, recorded: recorded.includes(key) })) },
];

test('a saved word brings up the next unrecorded one, going round to a skipped one', () => {
  expect(story(...speak(), ...save('b'))).toMatchObject({ key: 'c', justSaved: 'b', phase: 'idle' });
  expect(story(...speak(), ...save('bc')).key).toBe('a');
});

test('a hands-free run goes on until the last word, a tap or the background', () => {
  expect(story(...speak(true), ...save('b')).phase).toBe('recording');
  expect(story(...speak(true), ...save('abc'))).toMatchObject({ key: undefined, phase: 'idle' });
  expect(story(...speak(true), { type: 'endRun' }, ...save('b')).phase).toBe('idle');
  const [saving, saved] = save('b');
  expect(story(...speak(true), saving!, { type: 'trouble', trouble: 'interrupted' }, saved!).phase).toBe('idle');
});

test('an empty take stays on its word until the next try', () => {
  const empty: RecorderEvent[] = [...speak(), { type: 'trouble', trouble: 'silent' }];
  expect(story(...empty)).toMatchObject({ key: 'b', phase: 'idle', trouble: 'silent' });
  expect(story(...empty, ...speak()).trouble).toBeUndefined();
});

test('a refused save holds its word until it is saved', () => {
  const refused: RecorderEvent[] = [...speak(), { type: 'save' }, { type: 'saveFailed', message: 'Full' }];
  expect(story(...refused, { type: 'show', key: 'a' })).toMatchObject({ key: 'b', saveFailure: 'Full' });
  expect(story(...refused, ...save('b')).saveFailure).toBeUndefined();
});

test('an interruption is mentioned only if it cost a take, and a denial goes once there is sound', () => {
  expect(story({ type: 'trouble', trouble: 'interrupted' }).trouble).toBeUndefined();
  expect(story(...speak(), { type: 'trouble', trouble: 'interrupted' }).trouble).toBe('interrupted');
  expect(story({ type: 'trouble', trouble: 'denied' }, { type: 'sound' }).trouble).toBeUndefined();
});
