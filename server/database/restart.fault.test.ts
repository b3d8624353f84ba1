import {exec, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {startProcess, TEST_KEY} from '../testing/processes';
import {checkOut, newDivers, openShop} from '../testing/shop';

/** A PostgreSQL that no other test uses, which lasts until its input ends. */
async function ownPostgres() {
  const holder = spawn(
    'bash',
    [
      'scripts/with-postgres.sh',
      ...['bash', '-c', 'echo "$TEST_DATABASE_URL $TEST_PG_CTL"; cat'],
    ],
    {env: {PATH: process.env.PATH}, stdio: ['pipe', 'pipe', 'inherit']},
  );
  onTestFinished(async () => {
    holder.stdin.end();
    await once(holder, 'close');
  });
  const [url, ...control] = String(await once(holder.stdout, 'data'))
    .trim()
    .split(' ');
  return {
    url,
    control: (action: string) =>
      promisify(exec)(`${control.join(' ')} ${action}`, {cwd: '/'}),
  };
}

test('while PostgreSQL restarts under load, requests get 503, and then all is well', async () => {
  const postgres = await ownPostgres();
  const env = {DATABASE_URL: postgres.url, DATA_KEY: TEST_KEY};
  const server = await startProcess(env);
  const sessionIds = await openShop(server.address, env);
  const patience = {timeout: 60_000};

  for (const mode of ['fast', 'immediate']) {
    const replies: Awaited<ReturnType<typeof checkOut>>[] = [];
    const count = (status: number) =>
      replies.filter(reply => reply.status === status).length;
    const divers = await newDivers(server.address, 8);
    const bought: [(typeof divers)[number], string][] = [];
    let busy = true;
    const load = divers.map(async diver => {
      for (let turn = 0; busy && turn < 20_000; turn++) {
        const reply = await checkOut(diver, sessionIds);
        replies.push(reply);
        if (reply.status === 200) {
          bought.push([diver, reply.bookingId]);
        }
      }
    });
    await expect.poll(() => count(200), patience).toBeGreaterThan(20);
    await postgres.control(`stop --mode ${mode}`);
    await expect.poll(() => count(503), patience).toBeGreaterThan(20);
    expect((await server.client().get('/health')).status).toBe(503);
    const before = count(200);
    await postgres.control('restart');
    await expect.poll(() => count(200), patience).toBeGreaterThan(before + 20);
    busy = false;
    await Promise.all(load);

    expect(replies.filter(reply => reply.status === 500)).toEqual([]);
    for (const [diver, id] of bought) {
      expect((await diver.get(`/bookings/${id}`)).body.status).toBe('paid');
    }
  }
}, 400_000);
