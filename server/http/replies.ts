import type {Done} from '@dive/domain/models/common';
import type {FastifySerializerCompiler} from 'fastify';
import {z} from 'zod';

/** The reply of a change that has nothing to give back. */
export const DONE: Done = {ok: true};

/**
 * A reply leaves through its schema, which drops every field that it does not
 * name. Each is compiled when first used, and is then several times as fast.
 */
export const encodeReplies: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return reply => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
