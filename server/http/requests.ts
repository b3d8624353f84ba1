import {validatorCompiler} from 'fastify-type-provider-zod';
import type {Api} from './api';

type Validate = ReturnType<typeof validatorCompiler>;

const withoutNulls = (body: unknown): unknown =>
  JSON.parse(JSON.stringify(body), (_, value) => value ?? undefined);

/** Many clients write null for a field that they leave out. */
function nullAsAbsent(validate: Validate): Validate {
  return body => {
    const asSent = validate(body) as {error?: Error};
    return asSent.error && body ? validate(withoutNulls(body)) : asSent;
  };
}

/** A filter left blank is no filter: "maxPrice=" must not mean zero. */
function blankAsAbsent(validate: Validate): Validate {
  return (query: object) =>
    validate(
      Object.fromEntries(
        Object.entries(query).filter(([, value]) => value !== ''),
      ),
    );
}

/** Checks requests against their schemas, however a client spells "nothing". */
export function readRequests(api: Api): void {
  api.setValidatorCompiler<Parameters<typeof validatorCompiler>[0]['schema']>(
    route => {
      const validate = validatorCompiler(route);
      if (route.httpPart === 'querystring') {
        return blankAsAbsent(validate);
      }
      // In a PATCH, null asks to clear a field, so it must not be dropped.
      return route.httpPart === 'body' && route.method !== 'PATCH'
        ? nullAsAbsent(validate)
        : validate;
    },
  );
  // Some clients name a content type on every call, with or without a body.
  api.addHook('onRequest', ({raw: {headers}}, _, next) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    next();
  });
}
