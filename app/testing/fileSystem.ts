import {posix} from 'node:path';
import {Platform} from 'react-native';

/** What the stand-in for react-native-fs holds, by path. It takes no URIs. */
export const disk = new Map<string, Buffer>();
const madeFolders = new Set<string>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
/** An iPhone names it through a link, which its photo picker leaves out. */
export const TemporaryDirectoryPath = '/private/tmp/';
const ROOTS = [DocumentDirectoryPath, CachesDirectoryPath, '/tmp'];

export function resetDisk() {
  disk.clear();
  madeFolders.clear();
}

export const emptyFolders = () =>
  [...madeFolders].filter(folder => within(folder, disk.keys()).length === 0);

const real = (path: string) => path.replace(/^\/private|\/$/g, '');

const within = (path: string, paths: Iterable<string>) =>
  [...paths].filter(held => `${held}/`.startsWith(`${real(path)}/`));

const allWithin = (path: string) =>
  within(path, [...ROOTS, ...madeFolders, ...disk.keys()]);

function mustExist(path: string) {
  if (allWithin(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
  return real(path);
}

export const exists = async (path: string) => allWithin(path).length > 0;

export async function mkdir(path: string) {
  madeFolders.add(real(path));
}

export async function readdir(path: string) {
  const folder = mustExist(path);
  const names = allWithin(folder).map(
    held => held.slice(folder.length + 1).split('/')[0],
  );
  return [...new Set(names)].filter(Boolean);
}

export const readDir = async (path: string) =>
  (await readdir(path)).map(name => ({name, path: posix.join(path, name)}));

export const readFile = async (path: string, encoding: BufferEncoding) =>
  disk.get(mustExist(path))!.toString(encoding);

export const stat = async (path: string) => ({
  size: disk.get(mustExist(path))!.length,
});

export async function writeFile(
  path: string,
  content: string,
  encoding: BufferEncoding,
) {
  mustExist(posix.dirname(path));
  disk.set(real(path), Buffer.from(content, encoding));
}

export async function copyFile(from: string, to: string) {
  if (Platform.OS === 'ios' && disk.has(real(to))) {
    throw new Error('iOS does not put a file onto another');
  }
  await writeFile(to, await readFile(from, 'base64'), 'base64');
}

export async function moveFile(from: string, to: string) {
  await copyFile(from, to);
  disk.delete(real(from));
}

export async function unlink(path: string) {
  for (const held of allWithin(mustExist(path))) {
    disk.delete(held);
    madeFolders.delete(held);
  }
}
