import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Language } from '@contract/sounds';
import { ok, type RecordedWord, type TestTherapist } from '@server/testing/callers';
import { pronounce } from '@/domain/sounds';
import { field, heading, press } from './screen';
import { seed, slot } from './seed';

/** Opens the app on Lists, signed in to an account from `signInTherapist`, once its data has arrived. */
export async function openAsTherapist(page: Page, therapist: TestTherapist, language?: Language): Promise<void> {
  const { id, email, token } = therapist;
  await page.goto('/metadata.json');
  await page.evaluate(`localStorage.setItem('stl-secret/therapist-token.${id}', '${token}')`);
  const loaded = Promise.all(
    ['/library', '/lists', '/children'].map(async (path) => (await page.waitForResponse(`**${path}`)).finished()),
  );
  const chosen = language && slot('therapist-language', language);
  await seed(page, {
    records: { ...slot('role', 'therapist'), ...slot('therapist-session', { id, email }), ...chosen },
  });
  await loaded;
  await expect(heading(page, 'Lists')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Signs in through the screen, which must be on show. */
export async function signInAs(
  page: Page,
  server: { signInCode(email: string): string },
  email: string,
): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.signInCode(email));
  await press(page, 'Sign in');
}

export const openTab = (page: Page, name: 'Library' | 'Lists' | 'Children'): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** Fills the library over HTTP, with the sounds that the app would have filled in. */
export async function recordWords(
  therapist: TestTherapist,
  texts: string[],
  language: Language = 'en-US',
): Promise<RecordedWord[]> {
  const words: RecordedWord[] = [];
  for (const text of texts) {
    const { phones, guessed } = pronounce(language, text);
    words.push(
      await therapist.record(text, { language, sounds: phones, soundsFrom: guessed ? 'guess' : 'dictionary' }),
    );
  }
  return words;
}

/** Saves a draft over HTTP and returns its id. */
export async function addDraft(therapist: TestTherapist, title: string, texts: string[]): Promise<string> {
  const id = randomUUID();
  const words = texts.map((text) => ({ text }));
  const list = { title, words, language: 'en-US', target: null, status: 'draft', updatedAt: new Date().toISOString() };
  await ok(therapist.call(`PUT /lists/${id}`, list));
  return id;
}

/** What the server holds for an account. */
export const onServer = async <Row>(therapist: TestTherapist, shelf: 'words' | 'lists' | 'children'): Promise<Row[]> =>
  ((await ok(therapist.call(shelf === 'words' ? 'GET /library' : `GET /${shelf}`))) as Record<string, Row[]>)[shelf]!;
