// Callers that drive the API directly, to set a scene or to test the server.
import { AUDIO_TYPE } from '@contract/audio';
import { verifyReplySchema } from '@contract/auth';
import { therapistChildSchema, type TherapistChild } from '@contract/children';
import { libraryWordSchema, type LibraryWord, type LibraryWordBody } from '@contract/library';
import { DEFAULT_LISTENING_SETTINGS, type ListeningSettings } from '@contract/listeningSettings';
import { listCodeReplySchema, publishedListSchema, type PublishedList } from '@contract/lists';
import { CLIP_SAMPLE_RATE, writeWav } from '@contract/wav';
import { randomToken } from '@server/secrets';
import { randomUUID } from 'node:crypto';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: unknown;
}

/** Sends a request such as `call('PUT /lists/1', body)`. Bytes go as a WAV, anything else as JSON. */
export type Call = (route: string, body?: unknown, headers?: Record<string, string>) => Promise<Answer>;

export function caller(url: string, token?: string): Call {
  return async (route, body, extraHeaders) => {
    const [method, path] = route.split(' ');
    const isBytes = ArrayBuffer.isView(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? AUDIO_TYPE : 'application/json' }),
        ...extraHeaders,
      },
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

/** The body of an answer that has to be a success. */
export async function ok(answer: Promise<Answer>): Promise<unknown> {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function toneClip(seconds = 0.4, hertz = 440): Uint8Array {
  const length = Math.round(seconds * CLIP_SAMPLE_RATE);
  const samples = Int16Array.from({ length }, (_, i) => 8000 * Math.sin((2 * Math.PI * hertz * i) / CLIP_SAMPLE_RATE));
  return writeWav(samples, CLIP_SAMPLE_RATE);
}

export type RecordedWord = LibraryWord & { audioFileId: string };

export interface TestTherapist {
  id: string;
  email: string;
  token: string;
  call: Call;
  /** Uploads a clip, a short tone unless one is given, and files the word in the library. */
  record(text: string, options?: Partial<LibraryWordBody> & { wav?: Uint8Array }): Promise<RecordedWord>;
  /** Words given as text are recorded first. */
  publish(title: string, words: (string | RecordedWord)[]): Promise<PublishedList>;
  addChild(label: string, settings?: Partial<ListeningSettings>): Promise<TherapistChild>;
  assign(childId: string, listId: string): Promise<void>;
  listCode(listId: string): Promise<string>;
}

export function therapistAt(
  url: string,
  { id, email, token }: Pick<TestTherapist, 'id' | 'email' | 'token'>,
): TestTherapist {
  const call = caller(url, token);
  const record: TestTherapist['record'] = async (text, { wav = toneClip(), ...fields } = {}) => {
    const audioFileId = randomUUID();
    await ok(call(`PUT /audio/${audioFileId}`, wav));
    const word = { text, language: 'en-US', sounds: [], soundsFrom: 'guess', ownSounds: [], audioFileId, ...fields };
    return { ...libraryWordSchema.parse(await ok(call(`PUT /library/${randomUUID()}`, word))), audioFileId };
  };
  return {
    id,
    email,
    token,
    call,
    record,
    async publish(title, given) {
      const words = await Promise.all(given.map((word) => (typeof word === 'string' ? record(word) : word)));
      const language = words[0]?.language;
      const list = { title, language, target: null, status: 'published', words, updatedAt: new Date().toISOString() };
      return publishedListSchema.parse(await ok(call(`PUT /lists/${randomUUID()}`, list)));
    },
    async addChild(label, settings) {
      const child = { label, settings: { ...DEFAULT_LISTENING_SETTINGS, ...settings } };
      return therapistChildSchema.parse(await ok(call(`PUT /children/${randomUUID()}`, child)));
    },
    assign: async (childId, listId) => void (await ok(call(`PUT /children/${childId}/lists/${listId}`))),
    listCode: async (listId) => listCodeReplySchema.parse(await ok(call(`POST /lists/${listId}/code`))).code,
  };
}

export async function signInTherapist(
  server: { url: string; signInCode(email: string): string | Promise<string> },
  email = `therapist-${randomUUID()}@example.org`,
): Promise<TestTherapist> {
  const call = caller(server.url);
  await ok(call('POST /auth/request-code', { email }));
  const code = await server.signInCode(email);
  const { token, therapist } = verifyReplySchema.parse(await ok(call('POST /auth/verify', { email, code })));
  return therapistAt(server.url, { ...therapist, token });
}

/** Redeems a therapist's code as a new device. */
export async function linkFamily({ url }: { url: string }, code: string): Promise<{ token: string; call: Call }> {
  const token = randomToken();
  await ok(caller(url)('POST /link', { code, token, deviceId: randomUUID() }));
  return { token, call: caller(url, token) };
}
