import {z} from 'zod';

/** Declare as a route's `headers`, and read with `idempotencyKey`. */
export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

export function idempotencyKey(request: {
  headers: {'idempotency-key'?: string};
}): string | null {
  return request.headers['idempotency-key'] ?? null;
}
