import {ok} from './bookings';
import type {Client} from './server';

export function postDestination(editor: Client, values: object = {}) {
  return ok(
    editor.post('/destinations', {
      name: 'Sample Isle',
      country: 'MT',
      timeZone: 'Europe/Malta',
      lat: 35.9,
      lon: 14.4,
      ...values,
    }),
  );
}

export const siteBody = (destinationId: string, values: object = {}) => ({
  destinationId,
  name: 'Sample Ledge',
  lat: 35.9,
  lon: 14.4,
  minDepthM: 5,
  maxDepthM: 18,
  difficulty: 'easy',
  ...values,
});

export function postSite(editor: Client, destinationId: string, values = {}) {
  return ok(editor.post('/sites', siteBody(destinationId, values)));
}

/** Every item of a list, page after page. */
export async function readAll(
  client: Client,
  path: string,
  query: Record<string, unknown> = {},
) {
  const items = [];
  let cursor;
  do {
    const params = Object.entries({...query, cursor})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)] as [string, string]);
    const page = await ok(client.get(`${path}?${new URLSearchParams(params)}`));
    items.push(...page.items);
    cursor = page.next as string | undefined;
  } while (cursor);
  return items;
}

export const namesOf = (items: {name: string}[]) => items.map(({name}) => name);

export const issueOf = ({status, body}: {status: number; body: unknown}) => [
  status,
  ...((body as {issues?: {path: string}[]}).issues ?? []).map(({path}) => path),
];
