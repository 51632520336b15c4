import { ERROR_STATUS, type ErrorBody } from '@contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { JSON_TYPE } from './json';
import { Refusal } from './refusal';

export function sendError(reply: FastifyReply, body: ErrorBody): FastifyReply {
  if (body.retryAfterSec) reply.header('retry-after', body.retryAfterSec);
  return reply.code(ERROR_STATUS[body.error]).type(JSON_TYPE).send(body);
}

/** The answer to the caller's own mistake, or undefined for a fault of ours. */
function explain(error: FastifyError, request: FastifyRequest): ErrorBody | undefined {
  if (error instanceof Refusal) return error.body;
  const issue = error.validation?.[0];
  if (issue) {
    const place = `${error.validationContext}${issue.instancePath.replace(/\/$/, '').replaceAll('/', '.')}`;
    return { error: 'bad_request', message: `${issue.message} (${place})` };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    return { error: 'too_large', message: `This request is too large. The limit is ${kilobytes} KB.` };
  }
  if (status === 415) return { error: 'unsupported_type', message: 'Send clips as audio/wav, and the rest as JSON.' };
  if (status < 500) return { error: 'bad_request', message: 'This request is incomplete or malformed.' };
  return undefined;
}

export function errorHandler(
  log: (line: string) => void,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const known = explain(error, request);
    // The route's pattern, not its URL, and the stack, not the whole error: those two can hold a family's data.
    if (!known) log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
    sendError(reply, known ?? { error: 'server_error', message: 'Something went wrong on the server. Try again.' });
  };
}
