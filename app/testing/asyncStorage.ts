/** A stand-in for async-storage 3, with the limits of Android 11's SQLite. */
const MAX_BOUND_KEYS = 999;
const MAX_ROW_BYTES = 2 * 1024 * 1024;

const rows = new Map<string, Buffer>();

function bind(keys: string[]) {
  if (keys.length > MAX_BOUND_KEYS) {
    throw new Error('Too many SQL variables');
  }
  return keys;
}

function read(key: string) {
  const row = rows.get(key);
  if (row && row.length > MAX_ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return row?.toString() ?? null;
}

export const createAsyncStorage = () => ({
  getAllKeys: async () => [...rows.keys()],
  getMany: async (keys: string[]) =>
    Object.fromEntries(bind(keys).map(key => [key, read(key)])),
  async setMany(entries: Record<string, string>) {
    // As UTF-8, which spoils half an emoji as the trip to native code does.
    bind(Object.keys(entries)).forEach(key =>
      rows.set(key, Buffer.from(entries[key])),
    );
  },
  async removeMany(keys: string[]) {
    bind(keys).forEach(key => rows.delete(key));
  },
});
