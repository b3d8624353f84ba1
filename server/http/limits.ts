import rateLimit from '@fastify/rate-limit';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import type {Api} from './api';

export const MAX_BODY_BYTES = 2 ** 20;
/** For sending a request, which a 10 MB upload on a weak signal needs. */
export const REQUEST_TIMEOUT_MS = 300_000;
const MAX_NESTING = 16;
/** A resort's guests share one address. Counted in each process. */
const REQUESTS_PER_MINUTE = 12_000;

function nestsDeeperThan(value: unknown, levels: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Buffer.isBuffer(value) &&
    (levels === 0 ||
      Object.values(value).some(inner => nestsDeeperThan(inner, levels - 1)))
  );
}

export async function limitRequests(api: Api, context: Context): Promise<void> {
  if (context.rateLimits) {
    await api.register(rateLimit, {
      global: false,
      max: REQUESTS_PER_MINUTE,
      timeWindow: 60_000,
    });
    api.addHook('onRequest', api.rateLimit());
  }
  api.addHook('preValidation', async ({body}) => {
    if (nestsDeeperThan(body, MAX_NESTING)) {
      throw new Refusal(
        'TOO_LARGE',
        `JSON may be nested ${MAX_NESTING} levels deep.`,
      );
    }
  });
}
