// Runs every check that needs no PostgreSQL server, and reports all that fail.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {provideBrowser} from './steps/browser.js';
import {root} from './steps/commands.js';

/** @type {string[]} */
const summary = [];

/**
 * @param {string} script a script of package.json
 * @param {'inherit' | 'pipe'} output `pipe` holds it back until the end, so that two scripts don't mix theirs
 */
async function check(script, output) {
  const started = Date.now();
  const child = spawn(`npm run --silent ${script}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', output, output],
  });
  const held = [];
  child.stdout?.on('data', chunk => held.push(chunk));
  child.stderr?.on('data', chunk => held.push(chunk));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(held));

  if (code !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - started) / 1000);
  summary.push(`${code === 0 ? 'passed' : 'FAILED'}  ${script} (${seconds} s)`);
}

provideBrowser();
console.log('Linting and checking types…');
// These use one core each. The test runners spread over the cores by themselves.
await Promise.all([check('lint', 'pipe'), check('typecheck', 'pipe')]);
for (const script of ['test:server', 'test:app', 'test:browser']) {
  await check(script, 'inherit');
}
console.log(`\n${summary.join('\n')}`);
