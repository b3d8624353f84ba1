import {fileURLToPath} from 'node:url';

// This file runs from server/ as source, and from dist/server/ once built.
const isSource = import.meta.url.endsWith('.ts');
const beside = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside(
  isSource ? './database/migrations' : '../migrations',
);
export const WEB_DIR = beside(isSource ? '../dist/web' : '../web');
