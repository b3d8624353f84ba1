import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {http} from '../services/apiClient';

/** Points this file's tests at the real server, running on the newest fixture. */
export function withRealServer() {
  let stop: () => void;
  beforeAll(async () => {
    const server = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/testing/fixtures/serve.ts'],
      {stdio: ['pipe', 'pipe', 'inherit']},
    );
    stop = () => server.stdin.end();
    const [address] = await Promise.race([
      once(createInterface(server.stdout), 'line'),
      once(server, 'exit'),
    ]);
    expect(address).toMatch(/^http/);
    http.defaults.baseURL = address;
  });
  afterAll(() => stop());
}
