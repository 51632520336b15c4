import { randomUUID } from 'node:crypto';
import { signInTherapist, toneClip } from '@server/testing/callers';
import { startTestServer } from '@server/testing/startTestServer';
import { createDevice } from './device';

const DAY = 24 * 60 * 60 * 1000;
let server, ann, device, app;

beforeEach(async () => {
  server = await startTestServer();
  ann = await signInTherapist(server, 'ann@example.org');
  device = createDevice(server);
  app = await device.launch();
  await app.signInAs(ann.email);
  await app.refresh();
});

afterEach(async () => {
  await device.kill();
  await server.close();
});

const draftOf = (title, ...texts) => ({
  id: randomUUID(),
  title,
  language: 'en-US',
  target: null,
  words: texts.map((text) => ({ text })),
});
const record = (text, hertz = 440) => app.saveRecording('en-US', text, toneClip(0.05, hertz));
const textsOf = (words) => [...words].map(({ text }) => text);
const puts = (path) => server.requests.filter(({ method, url }) => method === 'PUT' && url.startsWith(path));
const stored = async (who = ann) =>
  Object.assign(
    {},
    ...(await Promise.all(['library', 'lists', 'children'].map(async (name) => (await who.call(`GET /${name}`)).body))),
  );

async function whileDown(work) {
  const lift = server.interfere({ status: 500 });
  await work();
  await app.send();
  lift();
}

async function until(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 5));
}

async function sendWeek() {
  await record('cat');
  await record('key');
  const [list, childId] = [draftOf('Week 1', 'cat', 'key'), await app.addCaseloadChild('M.K.')];
  await app.publishList(list, [childId]);
  await app.changeCaseloadChild(childId, { settings: { daysPerWeek: 3 } });
  return list;
}

async function expectWeekOnServer(list, who = ann) {
  const { words, clips, lists, children } = await stored(who);
  expect(textsOf(words)).toEqual(['cat', 'key']);
  expect(clips).toHaveLength(2);
  expect(lists).toMatchObject([{ id: list.id, status: 'published' }]);
  expect(children).toMatchObject([{ label: 'M.K.', settings: { daysPerWeek: 3 }, assignedListIds: [list.id] }]);
  expect(app.unsentCount()).toBe(0);
}

test('work done offline survives a killed app, and goes up with its clips first', async () => {
  let list;
  await whileDown(async () => (list = await sendWeek()));
  app = await device.launch();
  expect(textsOf(app.view().words.values())).toEqual(['cat', 'key']);
  server.requests.length = 0;
  await app.send();
  expect(
    puts('/')
      .map(({ url }) => url.split('/')[1])
      .join(' '),
  ).toBe('children audio library audio library lists children');
  await expectWeekOnServer(list);
});

test('a lost reply to every kind of write makes no duplicate', async () => {
  for (const path of ['/audio', '/library', '/lists', /^\/children\/[^/]+$/, /^\/children\/.*\/lists/])
    server.interfere({ path, method: 'PUT', loseReply: true, times: 1 });
  const list = await sendWeek();
  for (let round = 0; round < 6; round++) await app.send();
  expect([puts('/audio').length, puts('/library').length, puts('/lists').length]).toEqual([3, 3, 2]);
  await expectWeekOnServer(list);
});

test('many ticks make one request, and a tick during that request is not lost', async () => {
  const draft = draftOf('Ticks');
  const tick = (text) => app.saveDraft({ ...draft, words: (draft.words = [...draft.words, { text }]) });
  await Promise.all(['a', 'b', 'c'].map(tick));
  server.interfere({ path: '/lists', delayMs: 100, times: 1 });
  const sending = app.send();
  await until(() => puts('/lists').length > 0);
  await tick('d');
  await sending;
  expect(puts('/lists')).toHaveLength(2);
  expect(textsOf((await stored()).lists[0].words)).toEqual(['a', 'b', 'c', 'd']);
});

test('a refresh keeps what is queued, brings in the rest, and leaves unchanged words identical', async () => {
  await record('cat');
  await app.send();
  const before = app.view().words;
  await app.refresh();
  expect(app.view().words).toBe(before);
  expect(app.view().entries.size).toBe(0);

  await ann.record('key');
  server.interfere({ method: 'PUT', status: 500 });
  await app.saveSounds('en-US', 'cat', { phones: ['t', 'æ', 't'] });
  await app.refresh();
  expect(textsOf(app.view().words.values())).toEqual(['cat', 'key']);
  expect(app.view().words.get('en:cat')).toEqual({
    ...before.get('en:cat'),
    sounds: ['t', 'æ', 't'],
    soundsFrom: 'therapist',
  });
});

test("a correction sticks through a new recording, and never undoes another device's recording", async () => {
  await ann.record('wind');
  await app.refresh();
  const newer = await ann.record('wind');
  await app.saveSounds('en-US', 'wind', { phones: ['w', 'aɪ', 'n', 'd'] });
  await app.send();
  expect((await stored()).words).toMatchObject([{ audioFileId: newer.audioFileId }]);
  await record('Wind');
  await app.send();
  expect((await stored()).words).toMatchObject([{ text: 'wind', sounds: ['w', 'aɪ', 'n', 'd'] }]);
});

test('re-recording and deleting a word change drafts only, and unused clips leave the device', async () => {
  await whileDown(async () => {
    await record('cat', 300);
    await app.publishList(draftOf('Sent', 'cat'));
    await app.saveDraft(draftOf('Next', 'Cat', 'key'));
    await record('cat', 600);
    await app.deleteWord(app.view().words.get('en:cat'));
  });
  await app.send();
  await app.refresh();
  const { words, lists } = await stored();
  const [sent, next] = ['Sent', 'Next'].map((title) => lists.find((list) => list.title === title));
  expect([words, textsOf(next.words)]).toEqual([[], ['key']]);
  expect((await ann.call(`GET /audio/${sent.words[0].audioFileId}`)).body).toEqual(Buffer.from(toneClip(0.05, 300)));
  expect(device.disk.clips.size).toBe(1);
});

test('a 429 waits and refuses nothing', async () => {
  const lift = server.interfere({ status: 429, retryAfterSec: 30 });
  const list = await sendWeek();
  await app.send();
  expect(app.desk().loop.useStatus.getState().failure.body.retryAfterSec).toBe(30);
  expect(server.requests.filter(({ method }) => method === 'PUT').length).toBeLessThan(4);
  expect(app.refused()).toEqual([]);
  lift();
  await app.send();
  await expectWeekOnServer(list);
});

test('a 401 pauses the queue until the next sign-in', async () => {
  server.advanceClock(200 * DAY);
  const list = await sendWeek();
  await app.send();
  expect(app.desk().access.getState().expired).toBe(true);
  expect(puts('/')).toEqual([]);
  expect([app.unsentCount(), app.refused()]).toEqual([5, []]);
  await app.signInAs(ann.email);
  await app.send();
  await expectWeekOnServer(list, await signInTherapist(server, ann.email));
});

test('a refusal holds back only what needs it, survives a restart, and can be kept as a new draft', async () => {
  const { id } = await ann.publish('Theirs', ['dog']);
  await record('cat');
  await app.publishList({ ...draftOf('Mine', 'cat'), id }, [await app.addCaseloadChild('M.K.')]);
  await app.saveDraft(draftOf('Other'));
  await app.send();
  app = await device.launch();
  expect(app.refused()).toMatchObject([{ id, refusal: { error: 'list_published' } }]);
  await app.keepAsNewDraft(id);
  await app.send();
  const { lists, children } = await stored();
  expect(lists.map(({ title, status }) => `${title} ${status}`).sort()).toEqual([
    'Mine draft',
    'Other draft',
    'Theirs published',
  ]);
  expect([children[0].assignedListIds, app.unsentCount()]).toEqual([[], 0]);
});

test('a clip that the server has lost is uploaded again, and one lost everywhere is named', async () => {
  const backup = await server.backup();
  await record('cat');
  await ann.record('dog');
  await app.send();
  await app.refresh();
  await server.restore(backup);
  await app.publishList(draftOf('Lost', 'dog'));
  await app.publishList(draftOf('Kept', 'cat'));
  await app.send();
  expect((await stored()).lists).toMatchObject([{ title: 'Kept' }]);
  expect(app.refused()).toMatchObject([{ refusal: { message: expect.stringContaining('Record the word again') } }]);
});

test("one account's queue never goes to another, even with a request on its way", async () => {
  server.interfere({ path: '/audio', delayMs: 300, times: 1 });
  const list = await sendWeek();
  await until(() => puts('/audio').length > 0);
  const annsDesk = app.desk();
  await app.signOut();
  await app.signInAs('bob@example.org');
  await Promise.all([annsDesk.loop.kick(), app.send(), app.refresh()]);
  expect([app.view().words.size, app.view().lists.size, app.view().children.size]).toEqual([0, 0, 0]);
  expect(await stored(await signInTherapist(server, 'bob@example.org'))).toEqual({
    words: [],
    clips: [],
    lists: [],
    children: [],
  });

  await app.signOut();
  app = await device.launch();
  await app.signInAs(ann.email);
  await app.send();
  await expectWeekOnServer(list);
});

test.each(['signOut', 'deleteAccount'])(
  '%s leaves nothing on the device, even when a reply comes late',
  async (leave) => {
    await sendWeek();
    await app.send();
    server.interfere({ method: 'GET', delayMs: 200 });
    const late = app.refresh().catch(() => {});
    await app[leave]();
    await late;
    const { values, secrets, large, clips } = device.disk;
    expect([values, secrets, large, clips].flatMap((map) => [...map.keys()])).toEqual([]);
  },
);

test('a change that cannot be stored or is not valid is refused with its cause, and shows nowhere', async () => {
  await expect(app.saveDraft(draftOf('x'.repeat(81)))).rejects.toThrow('A title can have up to 80 characters.');
  await expect(app.publishList(draftOf('Soon', 'cow'))).rejects.toThrow('Record “cow” before publishing');
  device.disk.full = true;
  await expect(record('cat')).rejects.toThrow('could not be saved');
  await expect(app.saveDraft(draftOf('Full'))).rejects.toThrow('full');
  expect([app.view().words.size, app.view().lists.size, app.unsentCount()]).toEqual([0, 0, 0]);
});

test('a download cut short is not kept, and a damaged copy of the library is fetched again', async () => {
  const { audioFileId } = await ann.record('cat');
  server.interfere({ path: '/audio', cutShort: true, times: 1 });
  await expect(app.fetchClip(audioFileId)).rejects.toThrow('Go online');
  expect(device.disk.clips.size).toBe(0);
  const path = await app.fetchClip(audioFileId);
  expect(Buffer.from(toneClip()).equals(device.disk.clips.get(path))).toBe(true);
  for (const [name, text] of device.disk.large) device.disk.large.set(name, text.slice(0, 5));
  app = await device.launch();
  await app.refresh();
  expect(textsOf(app.view().words.values())).toEqual(['cat']);
});
