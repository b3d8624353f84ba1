import {expect, test} from 'vitest';
import {demo} from '../commands/demo';
import {serve} from '../commands/serve';
import {HostError} from '../hostError';
import {readSettings} from '../settings';

const gateway = {PAYMENT_GATEWAY: 'test'};

test.each([
  [{}, /Set PAYMENT_GATEWAY/],
  [{PAYMENT_GATEWAY: 'no/such/gateway.js'}, /^PAYMENT_GATEWAY: /],
  [{PAYMENT_GATEWAY: 'server/paths.ts'}, /default export needs/],
  [{...gateway, HOST: '0.0.0.0'}, /needs TLS/],
  [{...gateway, HOST: '0.0.0.0', TRUST_PROXY: 'false'}, /needs TLS/],
  [{...gateway, TRUST_PROXY: 'the proxy'}, /^TRUST_PROXY: /],
  [{...gateway, TRUST_PROXY: '0.0.0.0/0'}, /^TRUST_PROXY: /],
  [{...gateway, TRUST_PROXY: '::/0, 10.0.0.1'}, /^TRUST_PROXY: /],
  [{...gateway, TRUST_PROXY: '1', RATE_LIMITS: 'off'}, /loopback only/],
  [{...gateway, TLS_CERT: 'package.json'}, /both TLS_CERT and TLS_KEY/],
  [{...gateway, TLS_CERT: 'package.json', TLS_KEY: 'none'}, /^TLS_KEY: /],
  [{...gateway, PORT: 'eighty'}, /^PORT: /],
  [{...gateway, MAX_FILES_GB: 'plenty'}, /^MAX_FILES_GB: /],
  [{...gateway, DATA_KEY: 'short'}, /^DATA_KEY: /],
  [{...gateway, DATABASE_URL: 'mysql://x'}, /^DATABASE_URL: /],
])('serve stops with one line for %j', async (env, line) => {
  const error = await (async () => serve(readSettings(env)))().catch(e => e);
  expect(error).toBeInstanceOf(HostError);
  expect(error.message).toMatch(line);
  expect(error.message).not.toContain('\n');
});

test('the demo stays on loopback unless it is asked with --lan', async () => {
  await expect(demo(readSettings({HOST: '0.0.0.0'}), {})).rejects.toThrow(
    /--lan/,
  );
});
