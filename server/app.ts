import {done} from '@dive/domain/models/common';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {sql} from 'drizzle-orm';
import fastify, {type FastifyBaseLogger} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type {Context} from './context';
import {guardRoutes, PUBLIC} from './http/access';
import type {Api} from './http/api';
import {serveBrowserApp} from './http/browserApp';
import {answerErrors} from './http/errors';
import {describeRoutes} from './http/openapi';

/** Assembles the server. Listening is the caller's step. */
export async function buildApi(context: Context): Promise<Api> {
  const api = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  answerErrors(api);
  await api.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ['blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await api.register(multipart);
  guardRoutes(api, context);
  await describeRoutes(api);
  await serveBrowserApp(api);
  api.get(
    '/health',
    {config: PUBLIC, schema: {response: {200: done}}},
    async () => {
      await context.db.execute(sql`select 1`);
      return {ok: true as const};
    },
  );
  for (const feature of context.features) {
    feature.routes?.(api, context);
  }
  return api;
}
