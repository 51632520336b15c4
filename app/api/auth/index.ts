import { requestCodeReplySchema, verifyReplySchema, type RequestCodeReply, type VerifyReply } from '@contract/auth';
import { ask, tell } from '@/api/http';

export const requestSignInCode = (email: string): Promise<RequestCodeReply> =>
  ask('POST', '/auth/request-code', requestCodeReplySchema, { body: { email } });

export const verifySignInCode = (email: string, code: string): Promise<VerifyReply> =>
  ask('POST', '/auth/verify', verifyReplySchema, { body: { email, code } });

export const postSignOut = (token: string): Promise<void> => tell('POST', '/auth/sign-out', { token });

export const deleteOwnAccount = (token: string): Promise<void> => tell('DELETE', '/auth/account', { token });
