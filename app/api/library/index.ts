import { z } from 'zod';
import { clipInfoSchema } from '@contract/audio';
import { libraryWordSchema, type LibraryReply, type LibraryWord } from '@contract/library';
import { ask, tell } from '@/api/http';
import { checkRows, uncheckedRows } from '@/api/rows';

const replySchema = z.object({ words: uncheckedRows, clips: uncheckedRows });

export async function getLibrary(token: string, known?: LibraryReply): Promise<LibraryReply> {
  const { words, clips } = await ask('GET', '/library', replySchema, { token });
  return {
    words: await checkRows(words, libraryWordSchema, known?.words),
    clips: await checkRows(clips, clipInfoSchema, known?.clips),
  };
}

export const putWord = (token: string, { id, ...body }: LibraryWord): Promise<LibraryWord> =>
  ask('PUT', `/library/${id}`, libraryWordSchema, { token, body });

export const deleteWordAt = (token: string, id: string): Promise<void> => tell('DELETE', `/library/${id}`, { token });
