import { JSON_BODY_VALUES } from '@server/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** Sends text that is JSON already. */
export const sendJson = (reply: FastifyReply, json: string): FastifyReply => reply.type(JSON_TYPE).send(json);

export const jsonArray = (rows: { body: string }[]): string => `[${rows.map((row) => row.body).join(',')}]`;

function hasTooManyValues(text: string): boolean {
  const separator = /[,[{]/g;
  for (let count = 0; separator.test(text); count++) if (count >= JSON_BODY_VALUES) return true;
  return false;
}

export async function parseJsonBody(_request: FastifyRequest, text: string): Promise<unknown> {
  if (text === '') return undefined;
  if (hasTooManyValues(text)) {
    throw new Refusal('too_large', `This request holds too many values. The limit is ${JSON_BODY_VALUES}.`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('bad_request', 'The body of this request is not valid JSON.');
  }
}
