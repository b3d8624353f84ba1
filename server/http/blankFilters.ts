import type {Api} from './api';

/** A filter left blank is no filter: "maxPrice=" must not mean zero. */
export function ignoreBlankFilters(api: Api): void {
  api.addHook('preValidation', (request, _reply, done) => {
    const query = request.query as Record<string, unknown>;
    for (const name of Object.keys(query)) {
      if (query[name] === '') {
        delete query[name];
      }
    }
    done();
  });
}
