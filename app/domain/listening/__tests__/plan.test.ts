import fc from 'fast-check';
import { readWav, writeWav } from '@contract/wav';
import { layOutTrack, planSession, sessionLength, writeTrack } from '..';

const SEEDED = { seed: 2027, numRuns: 300 };
const lists = fc.array(fc.integer({ min: 150, max: 6000 }), { minLength: 1, maxLength: 200 });
const paces = fc.record({
  repeatsPerWord: fc.integer({ min: 1, max: 5 }),
  pauseMs: fc.integer({ min: 1000, max: 5000 }),
  sessionMaxMin: fc.integer({ min: 1, max: 15 }),
});
const dice = fc.array(fc.integer({ min: 0, max: 999 }), { minLength: 1, maxLength: 50 }).map(
  (throws) =>
    (at = 0) =>
    () =>
      throws[at++ % throws.length] / 1000,
);
const forAnyPlan = (check) =>
  fc.assert(
    fc.property(
      lists,
      paces,
      dice,
      (clips, pace, die) => void check(planSession(clips, pace, die()), clips, pace, die),
    ),
    SEEDED,
  );

describe('the plan', () => {
  test('plays each word once a round, and never twice in a row unless it is the only one', () =>
    forAnyPlan(({ order }, clips) => {
      for (let first = 0; first < order.length; first += clips.length) {
        const round = order.slice(first, first + clips.length);
        expect(new Set(round.filter((word) => word in clips)).size).toBe(round.length);
      }
      if (clips.length > 1) expect(order.filter((word, at) => word === order[at - 1])).toEqual([]);
    }));

  test('ends at the last whole word and pause inside the cap', () =>
    forAnyPlan(({ order, ms }, clips, pace, die) => {
      const whole = planSession(clips, { ...pace, sessionMaxMin: Infinity }, die()).order;
      expect(whole).toHaveLength(clips.length * pace.repeatsPerWord);
      expect(order).toEqual(whole.slice(0, order.length));
      expect(ms).toBe(order.reduce((sum, word) => sum + clips[word] + pace.pauseMs, 0));
      expect(ms).toBeLessThanOrEqual(pace.sessionMaxMin * 60_000);
      const next = whole[order.length];
      if (next !== undefined) expect(ms + clips[next] + pace.pauseMs).toBeGreaterThan(pace.sessionMaxMin * 60_000);
    }));

  test('has the length that the builder shows, to within a word when it is cut short', () =>
    forAnyPlan(({ order, ms }, clips, pace) => {
      const length = sessionLength(clips, pace);
      expect(length.cutShort).toBe(order.length < clips.length * pace.repeatsPerWord);
      expect(length.fullRounds).toBe(Math.floor(order.length / clips.length));
      expect(Math.abs(length.ms - ms)).toBeLessThanOrEqual(length.cutShort ? Math.max(...clips) + pace.pauseMs : 0);
    }));

  test('can open with any word and order the rest in any way', () => {
    const orders = fc
      .sample(dice, SEEDED)
      .map((die) =>
        planSession([1, 1, 1], { repeatsPerWord: 1, pauseMs: 1000, sessionMaxMin: 1 }, die()).order.join(''),
      );
    expect(new Set(orders).size).toBe(6);
  });

  test('says how many words a short cap leaves out', () => {
    expect(sessionLength(Array(30).fill(1000), { repeatsPerWord: 3, pauseMs: 2000, sessionMaxMin: 1 })).toEqual({
      ms: 60_000,
      uncappedMs: 270_000,
      cutShort: true,
      fullRounds: 0,
      unplayedWords: 10,
    });
  });
});

describe('the track', () => {
  const clipOf = (samples) => {
    const wav = writeWav(Int16Array.from(samples), 48000);
    return { wav, bytes: wav.length, read: jest.fn(async () => wav) };
  };
  async function render(plays, pauseMs) {
    const track = layOutTrack(plays, pauseMs);
    const file = new Uint8Array(track.bytes);
    await writeTrack(track, (offset, bytes) => file.set(bytes, offset));
    return readWav(file).samples;
  }

  test('holds each play and its pause, from one reading of each clip, which stays as it was', async () => {
    const [one, other] = [clipOf([256, -512, 1024]), clipOf([2560])];
    const pause = Array(48).fill(0);
    const first = [179, -358, 716, ...pause];
    expect([...(await render([one, other, one], 1))]).toEqual([...first, 1790, ...pause, ...first]);
    expect(one.read).toHaveBeenCalledTimes(1);
    expect([...readWav(one.wav).samples]).toEqual([256, -512, 1024]);
  });

  test('has every possible sample at a gain just under 0.7', async () => {
    const all = Array.from({ length: 65536 }, (_, at) => at - 32768);
    const played = await render([clipOf(all)], 0);
    const isRight = (sample, at) => Math.abs(played[at] - sample * 0.6992) < 2 && Math.abs(played[at]) <= 0.7 * 32768;
    expect(all.filter((sample, at) => !isRight(sample, at))).toEqual([]);
  });
});
