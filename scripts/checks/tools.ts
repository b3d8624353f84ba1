import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterAll} from 'vitest';

export const root = path.resolve(import.meta.dirname, '../..');

/** Vitest sets NODE_ENV to `test`, which a real build or host would not have. */
export const plainEnvironment = {...process.env, NODE_ENV: undefined};

/** Runs a program to its end and gives what it printed. */
export async function outputOf(
  program: string,
  parameters: string[],
  cwd: string,
  settings: NodeJS.ProcessEnv = {},
): Promise<string> {
  const {stdout} = await promisify(execFile)(program, parameters, {
    cwd,
    env: {...plainEnvironment, ...settings},
    maxBuffer: 64 * 2 ** 20,
  });
  return stdout;
}

/** An empty folder outside the checkout, removed after the file's tests. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'dive-check-'));
  afterAll(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** Runs React Native's command line on the app. */
export function reactNative(
  parameters: string[],
  settings?: NodeJS.ProcessEnv,
): Promise<string> {
  const cli = path.join(root, 'node_modules/react-native/cli.js');
  const app = path.join(root, 'app');
  return outputOf(process.execPath, [cli, ...parameters], app, settings);
}
