import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {createServer, type IncomingMessage, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {digest, newToken} from '../adapters/secrets';
import {driverError} from '../database/errors';
import {HostError} from '../hostError';

// The embedded database admits one process, so the host's commands ask the
// running server to act. Only DATA_DIR's owner can read the door's secret.
const doorFile = (dataDir: string): string => join(dataDir, 'control.json');

export interface ControlRequest {
  job: string;
  argument: string;
}

type Answer = {output: string} | {failure: string};

/** Gives the way to close it. */
export async function openControlDoor(
  dataDir: string,
  act: (asked: ControlRequest) => Promise<string>,
): Promise<() => Promise<void>> {
  const secret = newToken();
  const answer = async (incoming: IncomingMessage): Promise<Answer> => {
    try {
      return {output: await act((await json(incoming)) as ControlRequest)};
    } catch (error) {
      return {failure: driverError(error).message};
    }
  };
  const door = createServer(async (incoming, outgoing) => {
    if (digest(incoming.headers.authorization ?? '') !== digest(secret)) {
      outgoing.writeHead(403).end();
      return;
    }
    const body = JSON.stringify(await answer(incoming));
    outgoing.writeHead(200, {'x-control': 'dive-community'}).end(body);
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');
  const {port} = door.address() as AddressInfo;
  await writeFile(
    doorFile(dataDir),
    JSON.stringify({pid: process.pid, port, secret}),
    {mode: 0o600},
  );
  return async () => {
    await rm(doorFile(dataDir), {force: true});
    await once(door.close(), 'close');
  };
}

function isAlive(pid: number): boolean {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Gives nothing if no server is running on this folder. */
export async function askRunningServer(
  dataDir: string,
  asked: ControlRequest,
): Promise<string | undefined> {
  if (!existsSync(doorFile(dataDir))) {
    return undefined;
  }
  const {pid, port, secret} = JSON.parse(
    (await readFile(doorFile(dataDir), 'utf8')) || '{}',
  ) as {pid: number; port: number; secret: string};
  if (!isAlive(pid)) {
    return undefined;
  }
  const call = request({
    host: '127.0.0.1',
    port,
    method: 'POST',
    agent: false,
    headers: {authorization: secret},
  }).end(JSON.stringify(asked));
  let reply: IncomingMessage;
  try {
    [reply] = await once(call, 'response');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ECONNREFUSED') {
      return undefined;
    }
    throw new HostError('The running server stopped before it answered.');
  }
  if (!reply.headers['x-control']) {
    reply.destroy();
    return undefined;
  }
  const answer = (await json(reply)) as Answer;
  if ('failure' in answer) {
    throw new HostError(answer.failure);
  }
  return answer.output;
}
