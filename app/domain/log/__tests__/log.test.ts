import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import { addDays, weekStartOf } from '../calendar';
import { completedDays, weeksOf } from '../weeks';
import { summarise } from '../wording';

const session = (localDate, rest = {}) => ({
  listId: 'list',
  localDate,
  localTime: '17:05',
  startedAt: `${localDate}T17:05:00.000Z`,
  durationSec: 185,
  status: 'completed',
  ...rest,
});

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-03', '2026-12-28'],
  ['2028-03-01', '2028-02-28'],
])('the week of %s starts on %s', (date, monday) => {
  expect(weekStartOf(date)).toBe(monday);
});

test('a day counts once, and only with a completed session of that week', () => {
  const sessions = [
    session('2027-01-03'),
    session('2027-01-04'),
    session('2027-01-04'),
    session('2027-01-05', { status: 'partial' }),
    session('2027-01-10'),
  ];
  expect(completedDays(sessions, '2027-01-04')).toEqual([true, false, false, false, false, false, true]);
});

test('after a flight west, sessions stay in the week of the date on the wall', () => {
  const auckland = session('2027-01-11', { startedAt: '2027-01-10T19:00:00.000Z', localTime: '08:00' });
  const honolulu = session('2027-01-10', { startedAt: '2027-01-11T06:00:00.000Z', localTime: '20:00' });
  expect(weeksOf([auckland, honolulu])).toEqual([
    { monday: '2027-01-11', sessions: [auckland] },
    { monday: '2027-01-04', sessions: [honolulu] },
  ]);
});

test.each([
  ['Europe/Amsterdam', '2027-03-28T21:59:00Z', '2027-03-28 23:59 2027-03-22 Sun 28 Mar'],
  ['Europe/Amsterdam', '2027-03-28T22:00:00Z', '2027-03-29 00:00 2027-03-29 Mon 29 Mar'],
  ['America/Los_Angeles', '2027-11-08T07:30:00Z', '2027-11-07 23:30 2027-11-01 Sun 7 Nov'],
  ['Pacific/Kiritimati', '2027-01-03T10:30:00Z', '2027-01-04 00:30 2027-01-04 Mon 4 Jan'],
])('in %s, %s is on the wall as %s', (TZ, moment, expected) => {
  const contents = `
    import { localDateOf, localTimeOf, weekStartOf } from '../calendar';
    import { describeDate } from '../wording';
    const date = localDateOf(new Date('${moment}'));
    console.log(date, localTimeOf(new Date('${moment}')), weekStartOf(date), describeDate(date));`;
  const [{ text }] = buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, write: false }).outputFiles;
  expect(execFileSync(process.execPath, { input: text, env: { TZ }, encoding: 'utf8' }).trim()).toBe(expected);
});

test('the summary gives each week against the target, a break in one line, and then the sessions', () => {
  const sessions = [
    session('2026-11-30'),
    session('2026-12-29'),
    session('2026-12-30', { status: 'partial', durationSec: 40 }),
  ];
  const text = summarise({
    name: 'Mia',
    sessions,
    daysPerWeek: 5,
    thisMonday: addDays('2026-12-28', 7),
    titleOf: () => 'k words',
  });
  expect(text).toBe(`Listening log for Mia

Days with a completed session, against the current target
4 Jan – 10 Jan 2027: 0 of 5 days so far
28 Dec – 3 Jan 2027: 1 of 5 days
7 Dec – 27 Dec 2026: no listening
30 Nov – 6 Dec 2026: 1 of 5 days

Sessions (completed means that at least 60 % was played)
Wed 30 Dec 2026 17:05, 40 s, partial, k words
Tue 29 Dec 2026 17:05, 3 min 5 s, completed, k words
Mon 30 Nov 2026 17:05, 3 min 5 s, completed, k words
`);
});
