import { idSchema } from '@contract/ids';
import { isNewer } from '@contract/sync';
import { nextStamp, wordListSchema } from '../index';
import { readinessOf } from '../readiness';
import { listFromTherapist } from '../receivedList';

const uuid = () => crypto.randomUUID();

test('a stamp passes the one it replaces on a device whose clock is a year behind', () => {
  const theirs = nextStamp(undefined, Date.UTC(2027, 0, 1), 'z');
  expect(nextStamp(theirs, Date.UTC(2026, 0, 1), 'a')).toEqual({
    updatedAt: '2027-01-01T00:00:00.001Z',
    updatedBy: 'a',
  });
});

describe("a therapist's list", () => {
  const word = { text: 'cat', audioFileId: uuid(), sha256: 'a'.repeat(64), bytes: 100 };
  const sent = { id: uuid(), title: 'k', assignedAt: '2027-01-05T10:00:00.000Z', words: [word] };
  const [mia, noah, token] = [uuid(), uuid(), 'b'.repeat(64)];
  const list = wordListSchema.parse(listFromTherapist(sent, mia, token));

  test('has one id for a child whichever code brought it, and another for a sibling', () => {
    expect(listFromTherapist(sent, mia, 'c'.repeat(64)).id).toBe(list.id);
    expect(idSchema.parse(listFromTherapist(sent, noah, token).id)).not.toBe(list.id);
  });

  test('loses to an archiving on another device, however wrong its clock', () => {
    expect(isNewer(nextStamp(list, 0, '0'), listFromTherapist(sent, mia, 'f'.repeat(64)))).toBe(true);
  });

  test('is ready only with its clips', () => {
    expect(readinessOf(list, new Set(), 'here')).toEqual({ state: 'downloading', present: 0 });
    expect(readinessOf(list, new Set([`received/${word.audioFileId}`]), 'here')).toEqual({
      state: 'ready',
      present: 1,
    });
  });
});

test("a parent's list follows the clips on this device, whatever its stored status", () => {
  const list = { source: 'parent', status: 'ready', updatedBy: 'here', words: [{ id: 'a' }, { id: 'b' }] };
  const clips = new Set(['parent/a']);
  expect(readinessOf(list, clips, 'here')).toEqual({ state: 'unfinished', present: 1 });
  expect(readinessOf(list, clips, 'there')).toEqual({ state: 'elsewhere', present: 1 });
});
