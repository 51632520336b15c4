import { randomToken } from '@server/secrets';
import { caller, linkFamily, ok, signInTherapist, toneClip } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';
import { blob, childBody, draftBody, newGroup, wordBody } from './support';

export const PRIVATE = 'private';

/** One of everything, a token for every kind of caller, and for each route a request that its rightful caller may make. */
export async function everyRoute(server) {
  const [owner, otherTherapist, signedOut] = await Promise.all([1, 2, 3].map(() => signInTherapist(server)));
  await ok(signedOut.call('POST /auth/sign-out'));
  const word = await owner.record(`${PRIVATE} word`);
  const [list, otherList] = [await owner.publish(`${PRIVATE} list`, [word]), await owner.publish('Other', ['sun'])];
  const [child, otherChild, leaver] = [
    await owner.addChild(`${PRIVATE} label`),
    await owner.addChild('O'),
    await owner.addChild('L'),
  ];
  await owner.assign(child.id, list.id);
  await owner.assign(leaver.id, list.id);
  await owner.assign(otherChild.id, otherList.id);
  const revokedLink = await linkFamily(server, leaver.code);
  await ok(owner.call(`POST /children/${leaver.id}/unlink`, { requestId: randomUUID() }));
  const [group, otherGroup] = [await newGroup(server), await newGroup(server)];
  await group.put([blob({ ciphertext: PRIVATE })]);

  const [host, joiner] = [randomToken(), randomToken()];
  const [asHost, asJoiner] = [caller(server.url, host), caller(server.url, joiner)];
  const { code } = await ok(asHost('POST /pairing', { commitment: PRIVATE }));
  const joining = { code, deviceId: 'tablet' };
  await ok(asJoiner('POST /pairing/join', joining));
  for (const side of [asJoiner, asHost]) await ok(side('POST /pairing/reveal', { publicKey: 'key' }));
  for (const side of [asHost, asJoiner]) await ok(side('POST /pairing/confirm'));
  const email = 'asked@example.org';
  await ok(caller(server.url)('POST /auth/request-code', { email }));

  const tokens = {
    nobody: undefined,
    madeUp: randomToken(),
    owner: owner.token,
    otherTherapist: otherTherapist.token,
    signedOut: signedOut.token,
    family: (await linkFamily(server, child.code)).token,
    otherFamily: (await linkFamily(server, otherChild.code)).token,
    listCode: (await linkFamily(server, await owner.listCode(list.id))).token,
    otherListCode: (await linkFamily(server, await owner.listCode(otherList.id))).token,
    revokedLink: revokedLink.token,
    member: group.proof,
    otherMember: otherGroup.proof,
    host,
    joiner,
  };
  const { groupId } = group;
  const requests: Record<string, [path?: string, body?: unknown]> = {
    'POST /auth/request-code': [undefined, { email }],
    'POST /auth/verify': [undefined, { email, code: server.signInCode(email) }],
    'POST /auth/sign-out': [],
    'DELETE /auth/account': [],
    'PUT /audio/:id': [`/audio/${word.audioFileId}`, toneClip()],
    'GET /audio/:id': [`/audio/${word.audioFileId}`],
    'GET /library': [],
    'PUT /library/:id': [`/library/${word.id}`, wordBody('changed')],
    'DELETE /library/:id': [`/library/${word.id}`],
    'GET /lists': [],
    'PUT /lists/:id': [`/lists/${list.id}`, list],
    'DELETE /lists/:id': [`/lists/${list.id}`],
    'POST /lists/:id/code': [`/lists/${list.id}/code`],
    'GET /children': [],
    'PUT /children/:id': [`/children/${child.id}`, childBody('changed')],
    'DELETE /children/:id': [`/children/${child.id}`],
    'PUT /children/:id/lists/:listId': [`/children/${child.id}/lists/${otherList.id}`],
    'POST /children/:id/code': [`/children/${child.id}/code`],
    'POST /children/:id/unlink': [`/children/${child.id}/unlink`, { requestId: randomUUID() }],
    'POST /link': [undefined, { code: otherChild.code, deviceId: 'phone', token: randomToken() }],
    'DELETE /link': [],
    'GET /lists/since': [],
    'POST /pairing': [undefined, { commitment: 'hash' }],
    'POST /pairing/join': [undefined, joining],
    'GET /pairing': [],
    'POST /pairing/reveal': [undefined, { publicKey: 'key' }],
    'POST /pairing/confirm': [],
    'POST /pairing/secret': [undefined, { ciphertext: 'sealed', nonce: 'nonce' }],
    'DELETE /pairing': [],
    'PUT /sync/groups/:groupId': [`/sync/groups/${groupId}`],
    'DELETE /sync/groups/:groupId': [`/sync/groups/${groupId}`],
    'PUT /sync/blobs': [undefined, { groupId, blobs: [blob()] }],
    'GET /sync/blobs': [`/sync/blobs?groupId=${groupId}`],
  };
  function request(route: string) {
    const [method, pattern] = route.split(' ');
    const [path = pattern, body] = requests[route];
    return { line: `${method} ${path}`, body };
  }

  const outsiderChild = await otherTherapist.addChild('X');
  /** Another therapist's own new things, which name the owner's. */
  const borrowings = [
    [`PUT /library/${randomUUID()}`, wordBody('cat', { audioFileId: word.audioFileId })],
    [`PUT /lists/${randomUUID()}`, draftBody([], { status: 'published', words: list.words })],
    [`PUT /children/${outsiderChild.id}/lists/${list.id}`],
  ];
  return { tokens, request, borrowings };
}
