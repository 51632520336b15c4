import { randomBytes, randomUUID } from 'node:crypto';
import { childIdOf, nextStamp } from '@/domain/records';
import { createFamilySync, groupKeysOf } from '..';
import { KINDS } from '../kinds';

/** A device whose storage is in memory. `restart` loses everything but what was stored. */
export function memoryDevice(deviceId, secret, server, { skewMs = 0, rest = async () => {} } = {}) {
  const maps = Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));
  const put = (kind, records) => {
    maps[kind] = new Map([...maps[kind], ...records.map((record) => [record.id, record])]);
  };
  const home = {
    deviceId,
    records: (kind) => maps[kind],
    store: async (kind, choose) => put(kind, choose(maps[kind])),
    async purgeDeleted() {
      for (const kind of KINDS.filter((each) => each !== 'deletion')) {
        maps[kind] = new Map([...maps[kind]].filter(([, record]) => !maps.deletion.has(childIdOf(record))));
      }
    },
    saveLedger: async (ledger) => void (device.ledger = ledger),
  };
  const ports = { keys: groupKeysOf(secret), home, server, random: randomBytes, rest };
  const device = {
    ledger: undefined,
    all: (kind) => [...maps[kind].values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
    write(kind, content) {
      const record = { ...content, ...nextStamp(maps[kind].get(content.id), Date.now() + skewMs, deviceId) };
      put(kind, [record]);
      return record;
    },
    async deleteChild(id) {
      device.write('deletion', { id });
      await home.purgeDeleted();
    },
    sync: createFamilySync(ports, undefined),
    restart: () => void (device.sync = createFamilySync(ports, device.ledger)),
  };
  return device;
}

const createdAt = '2026-03-03T17:05:00.000Z';

export const childNamed = (name, id = randomUUID()) => ({ id, name, createdAt });

export const sessionOf = (childId) => ({
  id: randomUUID(),
  childId,
  listId: childId,
  startedAt: createdAt,
  localDate: '2026-03-03',
  localTime: '17:05',
  durationSec: 185,
  status: 'completed',
});
