import { grantSchema, listsSinceReplySchema, type Grant, type LinkBody, type ListsSinceReply } from '@contract/link';
import { ask, tell } from '@/api/http';

export const redeemCode = (body: LinkBody): Promise<Grant> => ask('POST', '/link', grantSchema, { body });

export const endLink = (token: string): Promise<void> => tell('DELETE', '/link', { token });

export const listsSince = (token: string, since: string | undefined): Promise<ListsSinceReply> =>
  ask('GET', '/lists/since', listsSinceReplySchema, { token, query: { since } });
