import { z } from 'zod';
import { therapistChildSchema, type ChildBody, type ChildrenReply, type TherapistChild } from '@contract/children';
import { ask, tell } from '@/api/http';
import { checkRows, uncheckedRows } from '@/api/rows';

const replySchema = z.object({ children: uncheckedRows });

export async function getChildren(token: string, known?: ChildrenReply): Promise<ChildrenReply> {
  const { children } = await ask('GET', '/children', replySchema, { token });
  return { children: await checkRows(children, therapistChildSchema, known?.children) };
}

export const putChild = (token: string, { id, ...body }: ChildBody & { id: string }): Promise<TherapistChild> =>
  ask('PUT', `/children/${id}`, therapistChildSchema, { token, body });

export const deleteChildAt = (token: string, id: string): Promise<void> => tell('DELETE', `/children/${id}`, { token });

export const putAssignment = (token: string, childId: string, listId: string): Promise<TherapistChild> =>
  ask('PUT', `/children/${childId}/lists/${listId}`, therapistChildSchema, { token });

export const postChildCode = (token: string, id: string): Promise<TherapistChild> =>
  ask('POST', `/children/${id}/code`, therapistChildSchema, { token });

export const postUnlink = (token: string, id: string, requestId: string): Promise<TherapistChild> =>
  ask('POST', `/children/${id}/unlink`, therapistChildSchema, { token, body: { requestId } });
