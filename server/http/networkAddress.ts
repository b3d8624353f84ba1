import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';

/** One household has a whole IPv6 subnet, so that counts as one address. */
export function networkAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
