let storage, things, keptAside;

/** A new launch on the same storage. */
function launch() {
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    const { z } = require('zod');
    const schema = z.object({ id: z.string(), count: z.number() });
    things = require('../collection').createCollection({ name: 'thing', schema });
    keptAside = require('../keptAside').useNewlyKeptAside;
  });
  return things.load();
}

let disk, full;
beforeEach(() => {
  disk = new Map();
  full = false;
  storage = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    multiSet: async (entries) => {
      if (full) throw new Error('database or disk is full');
      entries.forEach(([key, value]) => disk.set(key, value));
    },
  };
});

test('each record has one versioned key, and is there at the next launch', async () => {
  await launch();
  await things.save({ id: 'a', count: 1 }, { id: 'b', count: 2 });
  await things.remove(['b']);
  expect([...disk]).toEqual([['stl/thing/a', '{"v":1,"data":{"id":"a","count":1}}']]);
  await launch();
  expect(things.all()).toEqual([{ id: 'a', count: 1 }]);
});

test('changes made at once each see the one before', async () => {
  await launch();
  const add = () => things.change((all) => ({ save: [{ id: 'a', count: (all.get('a')?.count ?? 0) + 1 }] }));
  await Promise.all([add(), add(), add()]);
  expect(things.get('a').count).toBe(3);
});

test('a failed write says why and changes nothing, and the next one works', async () => {
  await launch();
  await things.save({ id: 'a', count: 1 });
  full = true;
  await expect(things.save({ id: 'a', count: 2 })).rejects.toThrow(/could not be saved.*full/);
  expect(things.get('a').count).toBe(1);
  full = false;
  await things.save({ id: 'a', count: 3 });
  expect(things.get('a').count).toBe(3);
});

test('a record that could not be read back is never stored', async () => {
  await launch();
  await expect(things.save({ id: 'a', count: NaN })).rejects.toThrow();
  expect(disk.size).toBe(0);
});

test.each([
  ['cut short', '{"v":1,"data":{"id":"a","cou'],
  ['of the wrong shape', '{"v":1,"data":{"id":"a"}}'],
  ['from a later version', '{"v":2,"data":{"id":"a","count":1}}'],
  ['under the wrong key', '{"v":1,"data":{"id":"b","count":9}}'],
  ['null', 'null'],
])('a record %s is kept aside once, and the others open', async (_, text) => {
  disk.set('stl/thing/a', text).set('stl/thing/b', '{"v":1,"data":{"id":"b","count":2}}');
  await launch();
  expect(things.all()).toEqual([{ id: 'b', count: 2 }]);
  expect(keptAside.getState()).toBe(1);
  expect(disk.get('stl/thing/a')).toBe(text);
  await launch();
  expect(keptAside.getState()).toBe(0);
  await things.save({ id: 'a', count: 0 });
  expect([...disk].filter(([, value]) => value === text)).toEqual([['stl-aside/stl/thing/a/0', text]]);
});

test('an unreadable record found on a full device is copied before anything replaces it', async () => {
  disk.set('stl/thing/a', 'garbled');
  full = true;
  await launch();
  full = false;
  await things.save({ id: 'a', count: 0 });
  expect([...disk.values()]).toContain('garbled');
});

test('a write during a long load is not undone by it', async () => {
  for (let n = 0; n < 900; n++) disk.set(`stl/thing/${n}`, JSON.stringify({ v: 1, data: { id: `${n}`, count: 0 } }));
  const loading = launch();
  await new Promise((resolve) => setTimeout(resolve, 0));
  await things.save({ id: '0', count: 7 });
  await loading;
  expect(things.all()).toHaveLength(900);
  expect(things.get('0').count).toBe(7);
});
