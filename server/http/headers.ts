import helmet from '@fastify/helmet';
import type {Api} from './api';

export async function protectReplies(api: Api): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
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
      },
    },
  });
  // Keeps personal data out of HTTP caches. Public files set their own.
  api.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
