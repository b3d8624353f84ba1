// Installs and builds, skipping what is done. It runs on a fresh clone, so it
// and its steps are plain JavaScript with no dependencies.
import {run} from './steps/commands.js';
import {installIfNeeded} from './steps/dependencies.js';
import {isBuilt} from './steps/freshness.js';

installIfNeeded();
if (!isBuilt()) run('node scripts/build.js');
