import { MINUTE, REQUESTS_A_MINUTE } from '@server/limits';
import type { onRequestHookHandler } from 'fastify';
import { isLoopback, networkOf } from './caller';
import { tooOften } from './refusal';

const TRACKED_ADDRESSES = 50_000;

/**
 * Slows a flood from one network. It only protects this process, so it counts in memory.
 * Loopback is exempt, because behind a proxy that is not yet trusted it stands for everybody.
 */
export function throttle(now: () => number): onRequestHookHandler {
  const byAddress = new Map<string, { left: number }>();
  const byNetwork = new Map<string, { left: number }>();
  let windowEnd = 0;

  return (request, _reply, done) => {
    if (now() >= windowEnd || byAddress.size >= TRACKED_ADDRESSES) {
      byAddress.clear();
      byNetwork.clear();
      windowEnd = now() + MINUTE;
    }
    const { ip } = request;
    let allowance = byAddress.get(ip);
    if (!allowance) {
      const network = networkOf(request);
      allowance = byNetwork.get(network) ?? { left: isLoopback(ip) ? Infinity : REQUESTS_A_MINUTE };
      byNetwork.set(network, allowance);
      byAddress.set(ip, allowance);
    }
    done(allowance.left-- > 0 ? undefined : tooOften('rate_limited', windowEnd - now()));
  };
}
