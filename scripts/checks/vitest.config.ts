import {defineConfig} from 'vitest/config';

// These checks run real tools: a linter, a bundler, an install from the registry.
const tenMinutes = 600_000;

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    testTimeout: tenMinutes,
    hookTimeout: tenMinutes,
  },
});
