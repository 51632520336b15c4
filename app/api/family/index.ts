import { pairingStateSchema, type PairingState } from '@contract/pairing';
import { blobPageSchema, putBlobsReplySchema } from '@contract/sync';
import { ask, tell } from '@/api/http';
import type { GroupKeys, GroupServer, Mailbox } from '@/domain/family';

export const groupServer = ({ groupId, proof: token }: GroupKeys): GroupServer => ({
  create: () => tell('PUT', `/sync/groups/${groupId}`, { token }),
  read: (query) => ask('GET', '/sync/blobs', blobPageSchema, { token, query: { groupId, ...query } }),
  write: (body) => ask('PUT', '/sync/blobs', putBlobsReplySchema, { token, body: { groupId, ...body } }),
});

export const endGroup = ({ groupId, proof: token }: GroupKeys): Promise<void> =>
  tell('DELETE', `/sync/groups/${groupId}`, { token });

/** `token` is made for this one pairing. */
export function pairingMailbox(token: string, deviceId: string): Mailbox {
  const post = (url: string, body?: unknown): Promise<PairingState> =>
    ask('POST', url, pairingStateSchema, { token, body });
  return {
    open: (commitment) => post('/pairing', { commitment }),
    join: (code) => post('/pairing/join', { code, deviceId }),
    read: () => ask('GET', '/pairing', pairingStateSchema, { token }),
    reveal: (publicKey) => post('/pairing/reveal', { publicKey }),
    confirm: () => post('/pairing/confirm'),
    handOver: (secret) => post('/pairing/secret', secret),
    burn: () => tell('DELETE', '/pairing', { token }),
  };
}
