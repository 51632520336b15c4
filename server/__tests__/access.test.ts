import { caller } from '@server/testing/callers';
import { everyRoute, PRIVATE } from './everyRoute';
import { onEachEngine, outcome, start } from './support';

// For each route, the outcome for each caller. `devices` stands for every token of a family's kind, and `rest` for
// whoever is left. With "own" the call succeeds within the caller's own data, with "apart" it only adds rows of its
// own, and with "idle" it succeeds and changes nothing. None of those three may show anything of the owner's.
const NOT_DEVICES = ['nobody', 'owner', 'otherTherapist', 'signedOut'];
const rest = 'unauthorised';
const OWNER_ONLY = { owner: 'ok', otherTherapist: 'not_found', rest };
const OWN_DATA = { owner: 'ok', otherTherapist: 'idle', rest };
const OWN_ACCOUNT = { owner: 'ok', otherTherapist: 'own', rest };
const BOTH_SIDES = { host: 'ok', joiner: 'ok', devices: 'pairing_gone', rest };
const MEMBER_ONLY = { member: 'ok', devices: 'group_unknown', rest };
const ANY_GROUP = { member: 'ok', devices: 'apart', rest };
const LINKED = { family: 'ok', listCode: 'ok' };

const TABLE = {
  'POST /auth/request-code': { rest: 'own' },
  'POST /auth/verify': { rest: 'own' },
  'POST /auth/sign-out': OWN_ACCOUNT,
  'DELETE /auth/account': OWN_ACCOUNT,
  'PUT /audio/:id': OWNER_ONLY,
  'GET /audio/:id': {
    ...OWNER_ONLY,
    ...LINKED,
    otherFamily: 'not_found',
    otherListCode: 'not_found',
    devices: 'link_gone',
  },
  'GET /library': OWN_DATA,
  'PUT /library/:id': OWNER_ONLY,
  'DELETE /library/:id': OWN_DATA,
  'GET /lists': OWN_DATA,
  'PUT /lists/:id': OWNER_ONLY,
  'DELETE /lists/:id': OWN_DATA,
  'POST /lists/:id/code': OWNER_ONLY,
  'GET /children': OWN_DATA,
  'PUT /children/:id': OWNER_ONLY,
  'DELETE /children/:id': OWN_DATA,
  'PUT /children/:id/lists/:listId': OWNER_ONLY,
  'POST /children/:id/code': OWNER_ONLY,
  'POST /children/:id/unlink': OWNER_ONLY,
  'POST /link': { rest: 'apart' },
  'DELETE /link': { ...LINKED, otherFamily: 'own', otherListCode: 'own', devices: 'idle', rest },
  'GET /lists/since': { ...LINKED, otherFamily: 'idle', otherListCode: 'idle', devices: 'link_gone', rest },
  'POST /pairing': { host: 'burns', joiner: 'burns', devices: 'apart', rest },
  'POST /pairing/join': { host: 'burns', joiner: 'ok', devices: 'code_invalid', rest },
  'GET /pairing': BOTH_SIDES,
  'POST /pairing/reveal': BOTH_SIDES,
  'POST /pairing/confirm': BOTH_SIDES,
  'POST /pairing/secret': { ...BOTH_SIDES, joiner: 'burns' },
  'DELETE /pairing': { ...BOTH_SIDES, devices: 'idle' },
  'PUT /sync/groups/:groupId': ANY_GROUP,
  'DELETE /sync/groups/:groupId': ANY_GROUP,
  'PUT /sync/blobs': MEMBER_ONLY,
  'GET /sync/blobs': MEMBER_ONLY,
};

const rowsOf = ({ counters: _, ...tables }) =>
  Object.values(tables)
    .flat()
    .map((row) => JSON.stringify({ ...row, wav: row.wav?.length }))
    .sort();

function verdict({ status, body }, before: string[], after: string[], expected: string) {
  const lost = before.filter((row) => !after.includes(row));
  const unchanged = lost.length === 0 && after.length === before.length;
  if (status >= 300)
    return unchanged
      ? body.error
      : lost.length === 1 && lost[0].includes('joinerKey')
        ? 'burns'
        : 'refused, but changed';
  if (expected === 'ok') return 'ok';
  if ((JSON.stringify(body) + lost.join()).includes(PRIVATE)) return 'reached the owner’s data';
  return unchanged ? 'idle' : lost.length === 0 ? 'apart' : 'own';
}

onEachEngine('access', (engine) => {
  test('every route against every kind of caller', async () => {
    const server = await start(engine);
    expect([...server.routes].sort()).toEqual(Object.keys(TABLE).sort());
    const { tokens, request, borrowings } = await everyRoute(server);
    const scene = await server.backup();
    const before = rowsOf(scene);

    const [seen, wanted] = [{}, {}];
    for (const [route, row] of Object.entries(TABLE)) {
      for (const [who, token] of Object.entries(tokens)) {
        const { line, body } = request(route);
        const expected = row[who] ?? (NOT_DEVICES.includes(who) ? undefined : row.devices) ?? row.rest;
        const answer = await caller(server.url, token)(line, body);
        const after = rowsOf(await server.backup());
        wanted[`${route} as ${who}`] = expected;
        seen[`${route} as ${who}`] = verdict(answer, before, after, expected);
        if (after.join() !== before.join() || answer.body.error === 'code_invalid') await server.restore(scene);
      }
    }
    expect(seen).toEqual(wanted);

    for (const [line, body] of borrowings) {
      expect(await outcome(caller(server.url, tokens.otherTherapist)(line, body))).toBe('not_found');
    }
    expect(rowsOf(await server.backup())).toEqual(before);
  });
});
