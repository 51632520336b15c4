import { deviceTokenSchema } from '@contract/ids';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { Refusal } from './refusal';

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The token of a family's device: a link token, a pairing token or a group's proof. */
export function deviceTokenOf(request: FastifyRequest): string {
  const token = bearerOf(request);
  if (!deviceTokenSchema.safeParse(token).success) throw new Refusal('unauthorised', 'This request needs a token.');
  return token;
}

export const isLoopback = (host: string): boolean =>
  host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

/** An IPv4 address, or an IPv6 /64, since one household holds a whole /64. */
export function networkOf(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join(':')}/64` : address.toString();
}
