import axios, { type AxiosRequestConfig, type Method } from 'axios';
import type { ZodType } from 'zod';
import { ERROR_STATUS, errorBodySchema, type ErrorBody, type ErrorCode } from '@contract/errors';
import { serverAddress } from '@/services/serverAddress';

const TIMEOUT_MS = 30_000;

export class ApiError extends Error {
  /** `unreachable` covers everything but our server's own word: no network, a time-out, a proxy's page, a cut reply. */
  readonly code: ErrorCode | 'unreachable';

  constructor(readonly body?: ErrorBody) {
    super(body?.message ?? 'The server cannot be reached. Check the connection and try again.');
    this.code = body?.error ?? 'unreachable';
  }

  /** The same request may succeed later. */
  get passing(): boolean {
    return this.code === 'unreachable' || ERROR_STATUS[this.code] >= 429;
  }
}

export const hasCode = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

interface Call {
  token?: string;
  body?: unknown;
  query?: Record<string, string | undefined>;
  /** The type of a body that is not JSON. */
  contentType?: string;
}

const client = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

function refusalIn(data: unknown): ErrorBody | undefined {
  try {
    return errorBodySchema.parse(data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

async function exchange(config: AxiosRequestConfig, call: Call): Promise<{ status: number; data: unknown }> {
  // Axios drops the type of a write with no body, and a phone may then add one that the server refuses.
  const empty = config.method === 'POST' || config.method === 'PUT' ? {} : undefined;
  const { token, body = empty, query, contentType = 'application/json' } = call;
  const headers = { Authorization: token && `Bearer ${token}`, 'Content-Type': contentType };
  const { status, data } = await client
    .request<unknown>({ ...config, baseURL: serverAddress(), headers, data: body, params: query })
    .catch(() => Promise.reject(new ApiError()));
  if (status >= 300) throw new ApiError(refusalIn(data));
  return { status, data };
}

/** A call that is answered with JSON. */
export async function ask<Reply>(method: Method, url: string, reply: ZodType<Reply>, call: Call = {}): Promise<Reply> {
  const parsed = reply.safeParse((await exchange({ method, url }, call)).data);
  if (!parsed.success) throw new ApiError();
  return parsed.data;
}

/** A call that is answered with 204. Anything else, such as a Wi-Fi login page, did not come from our server. */
export async function tell(method: Method, url: string, call: Call = {}): Promise<void> {
  if ((await exchange({ method, url }, call)).status !== 204) throw new ApiError();
}

export async function download(url: string, call: Call): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array((await exchange({ url, responseType: 'arraybuffer' }, call)).data as ArrayBuffer);
}
