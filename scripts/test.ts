// Runs every check that needs no PostgreSQL server, and reports all that fail.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {installBrowserIfNeeded} from './steps/browser';
import {root} from './steps/commands.js';

const summary: string[] = [];

/** Runs a script of package.json. `pipe` holds its output back, so that two don't mix theirs. */
async function check(
  script: string,
  output: 'inherit' | 'pipe',
): Promise<void> {
  const started = Date.now();
  const child = spawn(`npm run --silent ${script}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', output, output],
  });
  const held: Buffer[] = [];
  child.stdout?.on('data', chunk => held.push(chunk));
  child.stderr?.on('data', chunk => held.push(chunk));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(held));

  if (code !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - started) / 1000);
  summary.push(`${code === 0 ? 'passed' : 'FAILED'}  ${script} (${seconds} s)`);
}

installBrowserIfNeeded();
console.log('Linting and checking types…');
// These use one core each. The test runners spread over the cores by themselves.
await Promise.all([check('lint', 'pipe'), check('typecheck', 'pipe')]);
for (const script of ['test:server', 'test:app', 'test:browser']) {
  await check(script, 'inherit');
}
console.log(`\n${summary.join('\n')}`);
