import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');

/**
 * Runs a shell command in the project's root. It writes to standard error, so
 * that `npm pack` prints only its own answer.
 * @param {string} command
 * @returns {boolean} whether it succeeded
 */
export function attempt(command) {
  const stdio = ['inherit', process.stderr, process.stderr];
  return spawnSync(command, {cwd: root, shell: true, stdio}).status === 0;
}

/**
 * Like `attempt`, but a failure ends this script.
 * @param {string} command
 */
export function run(command) {
  if (attempt(command)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
