/** What the stand-in for react-native-fs holds, by path. */
export const disk = new Map<string, Buffer>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

const under = (path: string) =>
  [...disk.keys()].filter(held => `${held}/`.startsWith(`${path}/`));

export const exists = async (path: string) => under(path).length > 0;
export const mkdir = async () => {};
export const readdir = async (path: string) =>
  under(path).map(held => held.slice(path.length + 1));
export const readFile = async (path: string, encoding: BufferEncoding) =>
  disk.get(path)!.toString(encoding);

export async function writeFile(
  path: string,
  content: string,
  encoding: BufferEncoding,
) {
  disk.set(path, Buffer.from(content, encoding));
}

export async function moveFile(from: string, to: string) {
  if (disk.has(to)) {
    throw new Error('iOS does not move a file onto another');
  }
  disk.set(to, disk.get(from)!);
  disk.delete(from);
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  under(path).forEach(held => disk.delete(held));
}
