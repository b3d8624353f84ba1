// Installs the dependencies, unless that is done.
import {installIfNeeded} from './steps/dependencies.js';

installIfNeeded();
