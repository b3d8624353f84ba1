/** The part of JSON Schema that the OpenAPI document uses. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
}

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const WRONG_TYPES = [undefined, null, true, -1, '', 'x', [], {}];

const cursorOf = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

const BAD_BY_FORMAT: Record<string, unknown[]> = {
  uuid: [UNKNOWN_ID, `${UNKNOWN_ID}\0`, "' or 1=1 --"],
  date: ['2027-02-30', '0000-01-01', '9999-12-31', '1900-01-01', '2199-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-05-03T24:00:00Z',
    '2027-05-03T10:00:00+23:59',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59-12:00',
  ],
};

function badStrings({format, maxLength = 3000}: Schema) {
  return (
    BAD_BY_FORMAT[format ?? ''] ?? [
      ...['a\0b', '\ud800', '%_\\', '\'"{(,', '__proto__', 'constructor'],
      ...['24:00', '\u0301', '..', '😀'.repeat(maxLength / 2)],
      // Each of these letters folds into eighteen.
      'ﷺ'.repeat(maxLength),
      Array.from({length: maxLength}, (_, at) =>
        String.fromCharCode(0x4e00 + ((at * 7919) % 20_000)),
      ).join(''),
      'x'.repeat(maxLength + 1),
    ]
  );
}

/** Cursors shaped like ours, with one bad part each. */
export const BAD_CURSORS = [
  ...['a\0b', '\ud800', '2027-02-30', '0000-01-01T00:00:00Z'],
  ...['+275760-09-13T00:00:00Z', 2 ** 53 - 1, -1, 1e300, 0.5],
].flatMap(bad =>
  [
    bad,
    ...[UNKNOWN_ID, 1, 'a'].flatMap(last => [
      [bad, last],
      [0, bad, last],
      [bad, 'a', last],
      ['a', bad, last],
      ['2027-05-03', bad, last],
    ]),
    ['2027-05-03', bad],
    ['2027-05-03T00:00:00Z', bad],
    [0, bad, 'USD', 0, UNKNOWN_ID],
  ].map(cursorOf),
);

const branchesOf = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];

/** A value that probably passes, to carry a bad one deeper inside. */
function plausible(given: Schema): unknown {
  const schema = branchesOf(given)[0]!;
  const byFormat: Record<string, string> = {
    uuid: UNKNOWN_ID,
    date: '2027-05-03',
    'date-time': '2027-05-03T10:00:00Z',
  };
  const byType: Record<string, () => unknown> = {
    string: () => byFormat[schema.format ?? ''] ?? '10:00',
    boolean: () => true,
    array: () => [plausible(schema.items ?? {})],
    object: () =>
      Object.fromEntries(
        (schema.required ?? []).map(name => [
          name,
          plausible(schema.properties?.[name] ?? {}),
        ]),
      ),
  };
  return schema.enum?.[0] ?? byType[schema.type ?? '']?.() ?? 1;
}

function* badForBranch(schema: Schema, good: unknown): Generator<unknown> {
  if (schema.type === 'string' && !schema.enum) {
    yield* badStrings(schema);
  } else if (schema.type === 'number' || schema.type === 'integer') {
    yield* [0, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308];
    yield* [schema.minimum, schema.maximum];
  } else if (schema.type === 'array' && schema.items) {
    const [first = plausible(schema.items), ...rest] = [good ?? []].flat();
    yield [first, first];
    yield Array(Math.min(schema.maxItems ?? 5000, 5000)).fill(first);
    for (const bad of badValues(schema.items, first)) {
      yield [bad, ...rest];
    }
  } else if (schema.properties) {
    const base = (good ?? plausible(schema)) as Record<string, unknown>;
    for (const [name, inner] of Object.entries(schema.properties)) {
      for (const bad of badValues(inner, base[name])) {
        yield {...base, [name]: bad};
      }
    }
  }
}

/** Copies of `good`, each spoiled or pushed to a limit in one place. */
export function* badValues(schema: Schema, good: unknown): Generator<unknown> {
  yield* WRONG_TYPES;
  for (const branch of branchesOf(schema)) {
    yield* badForBranch(branch, good);
  }
}

export function damagedFiles(whole: Buffer): Buffer[] {
  const half = whole.length >> 1;
  return [
    Buffer.alloc(0),
    whole.subarray(0, 4),
    whole.subarray(0, half),
    Buffer.from(whole).fill(0, half),
    Buffer.from(whole).fill('"', half, half + 1),
    Buffer.from(whole.map((byte, at) => (at > 20 && at % 7 ? byte : ~byte))),
    Buffer.from('%PDF-1.7\n1 0 obj\n<<'),
    Buffer.from('89504e470d0a1a0a0000000d49484452ffffffffffffffff', 'hex'),
    Buffer.from('PK\x03\x04 a workbook, not a CSV'),
  ];
}
