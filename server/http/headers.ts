import {
  IncomingMessage,
  type OutgoingHttpHeaders,
  ServerResponse,
} from 'node:http';
import {Socket} from 'node:net';
import helmet from 'helmet';
import type {Api} from './api';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Wallet files are shown from memory, never from an address.
  imgSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ['blob:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
};

/** They are the same for every reply, so Helmet is asked once. */
function securityHeaders(): OutgoingHttpHeaders {
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  const protect = helmet({
    contentSecurityPolicy: {useDefaults: false, directives: CONTENT_POLICY},
  });
  protect(blank.req, blank, () => {});
  return blank.getHeaders();
}

export function protectReplies(api: Api): void {
  // `no-store` keeps personal data out of HTTP caches. Public files set their own.
  const headers = {...securityHeaders(), 'cache-control': 'no-store'};
  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
}
