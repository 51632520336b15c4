// The therapist's real stores and HTTP calls in Node, on a disk that outlives a killed app.
import { createHash, randomUUID } from 'node:crypto';

export function createDevice(server) {
  const disk = { values: new Map(), secrets: new Map(), large: new Map(), clips: new Map(), full: false };
  const files = (map) => ({
    read: async (name) => map.get(name),
    write: async (name, value) => {
      if (disk.full) throw new Error('The disk is full.');
      map.set(name, value);
    },
    remove: async (names) => [names].flat().forEach((name) => map.delete(name)),
    list: async () => [...map].map(([name, value]) => [name, value.length]),
  });
  const values = files(disk.values);
  const edges = {
    '@react-navigation/native': {},
    'expo-localization': {},
    '@/services/activity': { isInForeground: () => true, onForeground: () => () => {}, onOnline: () => () => {} },
    '@/services/clipFiles': { clipFiles: files(disk.clips) },
    '@/services/keystore': { keystore: files(disk.secrets) },
    '@/services/largeValues': { largeValues: files(disk.large) },
    '@/services/random': { newId: randomUUID },
    '@/services/serverAddress': { serverAddress: () => server.url },
    '@/services/sha256': { sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex') },
    '@/services/keyValue': {
      keysStartingWith: async (prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix)),
      readValues: async (keys) => keys.map((key) => [key, disk.values.get(key) ?? null]),
      writeValues: (entries) => Promise.all(entries.map(([key, value]) => values.write(key, value))),
      removeValues: values.remove,
    },
  };
  let running;

  /** Leaves the running app without a token, so that nothing of it carries on in the background. */
  async function kill() {
    const desk = running?.useDesk.getState();
    desk?.access.setState({ token: undefined });
    clearTimeout(desk?.gathering);
    await desk?.loop.kick();
  }

  async function launch() {
    await kill();
    jest.resetModules();
    for (const [name, edge] of Object.entries(edges)) jest.doMock(name, () => edge);
    const store = (running = require('@/stores/therapist'));
    const { refreshShelf } = require('@/stores/therapist/shelves');
    const { removeUnusedClips } = require('@/stores/therapist/clips');
    await require('@/stores/clips').loadClips();
    await store.resumeSession();
    const desk = () => store.useDesk.getState();
    return {
      ...store,
      desk,
      view: () => desk().view.getState(),
      send: () => desk().loop.kick(),
      refused: () =>
        desk()
          .queue.all()
          .filter(({ refusal }) => refusal),
      async refresh() {
        const own = desk();
        await Promise.all(['library', 'lists', 'children'].map((name) => refreshShelf(own, name)));
        await removeUnusedClips(own);
      },
      async signInAs(email) {
        await require('@/api/auth').requestSignInCode(email);
        await store.signIn(email, server.signInCode(email));
      },
    };
  }
  return { disk, launch, kill };
}
