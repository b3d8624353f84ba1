import {expect, test} from 'vitest';
import {
  BAD_CURSORS,
  badValues,
  damagedFiles,
  type Schema,
} from '../testing/badValues';
import {checkpoint} from '../testing/checkpoint';
import {sampleWorld} from '../testing/routeSamples';
import type {Sample} from '../testing/routeSamples/sample';
import {serverForTests} from '../testing/server';

const server = serverForTests();

interface Operation {
  parameters?: {in: string; name: string; schema: Schema}[];
  requestBody?: {content: Record<string, {schema: Schema}>};
}

const JSON_TYPE = {'content-type': 'application/json'};

function* spoiled(operation: Operation, sample: Sample) {
  for (const {in: place, name, schema} of operation.parameters ?? []) {
    const part = ({path: 'params', query: 'query'} as const)[place];
    if (part) {
      const values = [...badValues(schema, sample[part]?.[name])];
      for (const bad of name === 'cursor' ? BAD_CURSORS : values) {
        // An address can carry only whole characters.
        const text = Buffer.from(String(bad)).toString();
        yield {[part]: {...sample[part], [name]: text}};
      }
    }
  }
  const schema = operation.requestBody?.content['application/json']?.schema;
  for (const bad of schema ? badValues(schema, sample.body) : []) {
    yield {
      body: JSON.stringify(bad) ?? '',
      headers: {...sample.headers, ...JSON_TYPE},
    };
  }
  for (const file of sample.file
    ? damagedFiles(Buffer.from(sample.file))
    : []) {
    yield {file};
  }
}

test('bad input, made from each schema, never gives a 500, and a refusal changes nothing', async () => {
  const world = await sampleWorld(server);
  const saved = await checkpoint(server);
  const {paths} = (await server.client().get('/openapi.json')).body;
  const faults = new Set<string>();
  let sent = 0;

  for (const [route, sample] of Object.entries(world.samples)) {
    const [method, path] = route.split(' ') as [string, string];
    const operation =
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const send = (change: object) =>
      world.send(sample.allow[0]!, route, change);
    const refused = [];
    for (const change of spoiled(operation, sample)) {
      const {status, body} = await send(change);
      sent += 1;
      if (status >= 500 || (status >= 400 && !body.code)) {
        faults.add(
          `${route}: ${status} for ${JSON.stringify(change).slice(0, 300)}`,
        );
      } else if (method !== 'GET') {
        await (status < 400 ? saved.undo() : refused.push(change));
      }
    }
    await saved.undo();
    for (const change of refused) {
      await send(change);
    }
    const {added, removed} = await saved.undo();
    for (const {table} of [...added, ...removed]) {
      faults.add(`${route}: a refusal changed ${table}`);
    }
  }
  expect([...faults]).toEqual([]);
  expect(sent).toBeGreaterThan(10_000);
}, 1_200_000);
