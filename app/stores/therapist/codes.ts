import { hasCode } from '@/api/http';
import { currentDesk, type Desk } from './desk';

const CODES_NEED_A_CONNECTION = 'Codes need a connection. Go online and try again.';

/** The server makes codes, so it must have the child or list first. These calls are never queued. */
export async function afterSending<Reply>(id: string, call: (desk: Desk) => Promise<Reply>): Promise<Reply> {
  const desk = currentDesk();
  try {
    if (desk.queue.get(id)?.sent === false) {
      await desk.loop.kick();
      const { failure } = desk.loop.useStatus.getState();
      const { sent, refusal } = desk.queue.get(id) ?? { sent: true };
      if (refusal) throw new Error(refusal.message);
      if (!sent && failure) throw failure;
    }
    return await call(desk);
  } catch (cause) {
    throw hasCode(cause, 'unreachable') ? new Error(CODES_NEED_A_CONNECTION, { cause }) : cause;
  }
}
