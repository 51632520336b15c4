import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { groupServer } from '@/api/family';
import { groupKeysOf } from '..';
import { sealRecord } from '../blobs';
import { childNamed, memoryDevice, sessionOf } from './device';
import { startAppServer } from './server';

let server;
beforeEach(async () => {
  server = await startAppServer();
});
afterEach(() => server.close());

const DAY = 86_400_000;
const TROUBLE = new Error('The connection was lost.');

/** `trouble.at` counts down to the request that is lost on its way out, or on its way back. */
function newGroup() {
  const secret = randomBytes(32);
  const keys = groupKeysOf(secret);
  const real = groupServer(keys);
  const trouble = { at: -1, reached: false };
  const unreliable = (call) => async (argument) => {
    if (trouble.at-- !== 0) return call(argument);
    if (trouble.reached) await call(argument).catch(() => {});
    throw TROUBLE;
  };
  const line = { create: unreliable(real.create), read: unreliable(real.read), write: unreliable(real.write) };
  return { keys, real, trouble, join: (id, options) => memoryDevice(id, secret, line, options) };
}

const step = fc.record({
  who: fc.nat(2),
  what: fc.constantFrom(
    ...'add add rename rename log log log delete sync sync sync sync cut cut restart backup restore'.split(' '),
  ),
  pick: fc.nat(3),
  reached: fc.boolean(),
});

test('three devices with skewed clocks, lost replies, restarts and restores converge and lose no session', async () => {
  const skews = fc.tuple(...[0, 1, 2].map(() => fc.integer({ min: -400 * DAY, max: 400 * DAY })));
  const property = fc.asyncProperty(skews, fc.array(step, { minLength: 25, maxLength: 60 }), async (clocks, steps) => {
    server.advanceClock(DAY);
    const { real, trouble, join } = newGroup();
    const devices = clocks.map((skewMs, index) => join(`device-${index}`, { skewMs }));
    const [names, sessions, deleted] = [[], [], new Set()];
    let backup = await server.backup();
    for (const [turn, { who, what, pick, reached }] of steps.entries()) {
      const device = devices[who];
      const child = device.all('child').sort((a, b) => a.name - b.name)[pick % device.all('child').length];
      if (what === 'add') names.push(device.write('child', childNamed(`${turn}`)));
      if (what === 'rename' && child) names.push(device.write('child', { ...child, name: `${turn}` }));
      if (what === 'log' && child) sessions.push(device.write('session', sessionOf(child.id)));
      if (what === 'delete' && child) await device.deleteChild(child.id).then(() => deleted.add(child.id));
      if (what === 'restart') device.restart();
      if (what === 'backup') backup = await server.backup();
      if (what === 'restore') await server.restore(backup);
      Object.assign(trouble, { at: what === 'cut' ? pick : -1, reached });
      if (what === 'sync' || what === 'cut') await device.sync().catch((error) => expect(error).toBe(TROUBLE));
    }
    trouble.at = -1;
    for (const device of [...devices, ...devices]) await device.sync();

    const byId = (a, b) => (a.id < b.id ? -1 : 1);
    names.sort((a, b) => (a.updatedAt + a.updatedBy < b.updatedAt + b.updatedBy ? -1 : 1));
    const latest = [...new Map(names.map((each) => [each.id, each])).values()].filter(({ id }) => !deleted.has(id));
    const kept = sessions.filter(({ childId }) => !deleted.has(childId));
    for (const device of devices) {
      expect(device.all('child')).toEqual(latest.sort(byId));
      expect(device.all('session')).toEqual(kept.sort(byId));
    }
    expect((await real.read({})).blobs).toHaveLength(latest.length + kept.length + deleted.size);
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});

test('a moved, restamped, damaged or unsound blob is set aside, and the rest arrives', async () => {
  const { keys, real, join } = newGroup();
  const stamp = { updatedAt: '2026-03-03T17:05:00.000Z', updatedBy: 'other' };
  const sealed = (name, sealedFor = keys) =>
    sealRecord(sealedFor, 'child', { ...childNamed(name), ...stamp }, randomBytes);
  await real.create();
  await real.write({
    blobs: [
      { ...sealed('moved'), recordId: childNamed('').id },
      { ...sealed('another kind'), kind: 'deletion' },
      { ...sealed('restamped'), updatedAt: '2030-01-01T00:00:00.000Z' },
      { ...sealed('damaged'), nonce: 'AAAA' },
      sealed('another group', { ...keys, groupId: 'another' }),
      sealed(7),
      sealed('Zoë'),
    ],
  });
  const device = join('a');
  await device.sync();
  expect(device.all('child')).toMatchObject([{ name: 'Zoë' }]);
  expect(device.all('deletion')).toEqual([]);
  expect(device.ledger.setAside).toHaveLength(6);
});

test('a replayed blob rolls nothing back, and a settled device sends nothing after a restart', async () => {
  const { real, join } = newGroup();
  const device = join('a');
  const mia = device.write('child', childNamed('Mia'));
  await device.sync();
  const old = await real.read({});
  device.write('child', { ...mia, name: 'Mila' });
  await device.sync();
  server.interfere({ method: 'GET', times: 1, rewrite: () => JSON.stringify(old) });
  await device.sync();
  device.restart();
  server.requests.length = 0;
  await device.sync();
  expect(device.all('child')).toMatchObject([{ name: 'Mila' }]);
  expect(server.requests.map(({ method }) => method)).toEqual(['GET']);
});
