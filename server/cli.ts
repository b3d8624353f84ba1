#!/usr/bin/env node
import {program} from 'commander';
import {demo} from './commands/demo';
import {HostError} from './hostError';
import {readSettings} from './settings';

program.name('dive-community');
program
  .command('demo')
  .description('run with the starter guide, sample centres and sample accounts')
  .action(() => demo(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof HostError)) {
    throw error;
  }
  program.error(error.message);
}
