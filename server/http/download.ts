import type {FastifyReply} from 'fastify';
import {z} from 'zod';

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** The `response` of a route that sends a file, for the OpenAPI document. */
export function fileReply(type: string): {
  200: {content: Record<string, {schema: z.ZodUnknown}>};
} {
  return {200: {content: {[type]: {schema: z.unknown()}}}};
}

export function sendDownload(
  reply: FastifyReply,
  {name, type, body}: {name: string; type: string; body: string | Buffer},
): FastifyReply {
  const plainName = name.replace(/[^\w.-]+/g, '-');
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${plainName}"`)
    .send(Buffer.from(body));
}
