import {type FastifyReply, type FastifyRequest, LogController} from 'fastify';

/** One line a request, with the route's pattern: an address can hold what someone typed. */
export class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        err: err ?? undefined,
      },
      'request',
    );
  }
}
