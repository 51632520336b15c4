import { JSON_BODY_VALUES } from '@server/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** For a handler to return text that is JSON already. Returning the reply instead would watch its stream, at a cost. */
export function asJson(reply: FastifyReply, json: string): string {
  reply.type(JSON_TYPE);
  return json;
}

/** The one row of an outer join that found nothing gives an empty array. */
export const jsonArray = (rows: { body: string | null }[]): string => `[${rows.map((row) => row.body).join(',')}]`;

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
