import { advance, beginProgress, needsCheckpoint, statusOf } from '../progress';
import { hintFor, warningFor } from '../warnings';

/** A session of 100 seconds, told in seconds. */
function story(headphones = true) {
  let now = 0;
  let position = 0;
  const told = {
    progress: beginProgress(100_000, now, headphones),
    checkpoints: [],
    event(event) {
      const before = told.progress;
      told.progress = advance(before, { ...event, at: now * 1000 });
      if (needsCheckpoint(before, told.progress)) told.checkpoints.push(told.progress.playedMs / 1000);
      return told;
    },
    reports: (state) => told.event({ type: 'status', state, positionMs: position * 1000 }),
    waits: (seconds) => ((now += seconds), told),
    moves: (seconds) => ((position += seconds), told),
    plays(seconds) {
      for (let second = 0; second < seconds; second++) told.waits(1).moves(1).reports('playing');
      return told;
    },
    headphones: (connected) => told.event({ type: 'headphones', connected }),
    stops: () => told.event({ type: 'stop' }),
    sum: () => [told.progress.phase, told.progress.playedMs / 1000, statusOf(told.progress)],
  };
  return told;
}

test('a session that plays to its end is completed', () => {
  expect(story().plays(99).waits(1).moves(1).reports('finished').sum()).toEqual(['finished', 100, 'completed']);
});

test('60 % is completed, and anything less is partial', () => {
  expect(story().plays(60).stops().sum()).toEqual(['stopped', 60, 'completed']);
  expect(story().plays(59).moves(0.999).reports('playing').stops().sum()[2]).toBe('partial');
});

test('time in a pause or a stall is not listening', () => {
  expect(story().plays(20).reports('paused').waits(300).plays(10).stops().sum()).toEqual(['stopped', 30, 'partial']);
  expect(story().plays(20).waits(70).reports('playing').stops().sum()).toEqual(['stopped', 20, 'partial']);
});

test('skipping to the end is not listening, even after a long pause', () => {
  expect(story().plays(10).moves(90).reports('finished').sum()).toEqual(['finished', 11, 'partial']);
  expect(story().plays(10).reports('paused').waits(200).moves(90).reports('finished').sum()[2]).toBe('partial');
});

test('a locked phone that reports only the end, or everything at once, loses no time', () => {
  expect(story().plays(2).waits(98).moves(98).reports('finished').sum()).toEqual(['finished', 100, 'completed']);
  const late = story().plays(2).waits(80);
  for (let second = 0; second < 80; second++) late.moves(1).reports('playing');
  expect(late.sum()).toEqual(['playing', 82, 'completed']);
});

test('setting the clock back loses no listening', () => {
  expect(story().plays(30).waits(-3600).plays(40).sum()).toEqual(['playing', 70, 'completed']);
});

test('ten minutes paused ends it, and each pause has ten minutes of its own', () => {
  const paused = () => story().plays(70).reports('paused').waits(400).plays(1).reports('paused');
  expect(paused().waits(599).event({ type: 'wake' }).sum()[0]).toBe('paused');
  expect(paused().waits(300).reports('paused').waits(300).event({ type: 'wake' }).sum()).toEqual([
    'pausedTooLong',
    71,
    'completed',
  ]);
});

test('with timers frozen, whatever comes after ten minutes paused ends it', () => {
  const overdue = () => story().plays(5).reports('paused').waits(3600);
  expect(overdue().plays(1).sum()).toEqual(['pausedTooLong', 5, 'partial']);
  expect(overdue().event({ type: 'resume', headphones: true }).sum()[0]).toBe('pausedTooLong');
});

test('a loading player is not paused, but one that never starts is', () => {
  expect(story().waits(1).reports('paused').sum()[0]).toBe('starting');
  expect(story().waits(3).event({ type: 'wake' }).sum()[0]).toBe('paused');
});

test('headphones that go, even during a call, hold the pause until they are back or the parent resumes', () => {
  const unplugged = () => story().plays(5).reports('paused').headphones(false).reports('playing');
  expect(unplugged().progress).toMatchObject({ phase: 'paused', unplugged: true });
  expect(unplugged().headphones(true).sum()[0]).toBe('paused');
  expect(unplugged().headphones(true).plays(1).sum()[0]).toBe('playing');
  const resumed = unplugged().event({ type: 'resume', headphones: false });
  expect(resumed.headphones(false).plays(1).sum()[0]).toBe('playing');
});

test('a session begun on the speaker plays on, until headphones have come and gone', () => {
  expect(story(false).plays(1).headphones(false).sum()[0]).toBe('playing');
  expect(story(false).plays(1).headphones(true).headphones(false).sum()[0]).toBe('paused');
});

test('nothing changes a session that is over', () => {
  expect(story().plays(5).reports('failed').plays(90).stops().sum()).toEqual(['failed', 5, 'partial']);
});

test('checkpoints come every five seconds, at a pause, and on reaching 60 %', () => {
  expect(story().plays(14).reports('paused').checkpoints).toEqual([2, 7, 12, 14]);
  expect(story().plays(62).checkpoints.slice(-3)).toEqual([57, 60, 62]);
});

test('Start warns above 80 % and without headphones, and hints where the device cannot tell', () => {
  const titleFor = (headphones, volume) => warningFor({ headphones, volume })?.title;
  expect(titleFor(true, Math.fround(0.8))).toBeUndefined();
  expect(titleFor(true, 0.81)).toBe('The volume is too loud');
  expect(titleFor(false, 0.5)).toBe('No headphones found');
  expect(titleFor(false, 1)).toMatch(/too loud.*no headphones/);
  expect(titleFor(undefined, undefined)).toBeUndefined();
  expect(hintFor({ headphones: true, volume: undefined })).toMatch(/volume low/);
  expect(hintFor({ headphones: true, volume: 0.5 })).toBeUndefined();
});
