import { z } from 'zod';
import { listCodeReplySchema, therapistListSchema } from '@contract/lists';
import type { ListCodeReply, ListsReply, TherapistList } from '@contract/lists';
import { ask, tell } from '@/api/http';
import { checkRows, uncheckedRows } from '@/api/rows';

const replySchema = z.object({ lists: uncheckedRows });

export async function getLists(token: string, known?: ListsReply): Promise<ListsReply> {
  const { lists } = await ask('GET', '/lists', replySchema, { token });
  return { lists: await checkRows(lists, therapistListSchema, known?.lists) };
}

export const putList = (token: string, { id, ...body }: TherapistList): Promise<TherapistList> =>
  ask('PUT', `/lists/${id}`, therapistListSchema, { token, body });

export const deleteListAt = (token: string, id: string): Promise<void> => tell('DELETE', `/lists/${id}`, { token });

export const postListCode = (token: string, id: string): Promise<ListCodeReply> =>
  ask('POST', `/lists/${id}/code`, listCodeReplySchema, { token });
